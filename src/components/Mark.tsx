import { StyleSheet, View } from 'react-native';
import { colours } from '../theme/tokens';

// A C made of lessons in a week, on a square of 64. The amber one is covered.
const LESSONS = [
  { left: 14, top: 14, width: 10 },
  { left: 27, top: 14, width: 23 },
  { left: 14, top: 27, width: 10 },
  { left: 14, top: 40, width: 23 },
  { left: 40, top: 40, width: 10, colour: colours.highlight },
];

export function Mark({ size }: { size: number }) {
  const unit = size / 64;
  return (
    <View
      style={[
        styles.ground,
        { width: size, height: size, borderRadius: 16 * unit },
      ]}
    >
      {LESSONS.map(({ left, top, width, colour = colours.onFill }) => (
        <View
          key={`${left} ${top}`}
          style={[
            styles.lesson,
            {
              left: left * unit,
              top: top * unit,
              width: width * unit,
              height: 10 * unit,
              borderRadius: 3 * unit,
              backgroundColor: colour,
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  ground: { backgroundColor: colours.primary },
  lesson: { position: 'absolute' },
});
