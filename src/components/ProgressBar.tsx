import { StyleSheet, View } from 'react-native';
import { colours, radii, type Tone, tones } from '../theme/tokens';

interface Props {
  percent: number;
  /** Spoken, not shown. */
  label: string;
  tone?: Tone;
}

export function ProgressBar({ percent, label, tone = 'primary' }: Props) {
  const filled = Math.min(100, Math.max(0, percent || 0));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(filled)}
      style={styles.track}
    >
      <View
        style={[
          styles.fill,
          { width: `${filled}%`, backgroundColor: tones[tone].ink },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    alignSelf: 'stretch',
    height: 8,
    borderRadius: radii.pill,
    backgroundColor: colours.border,
  },
  fill: { height: '100%', borderRadius: radii.pill },
});
