import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Column, Row } from '../../components/layout';
import { Text } from '../../components/Text';
import { colours, radii, space } from '../../theme/tokens';

/** Each day's lessons, by their length in periods. */
const WEEK = [
  [1, 2, 1, 1, 1],
  [2, 1, 1, 2],
  [1, 1, 2, 1, 1],
  [1, 2, 1, 2],
  [2, 1, 1],
];
const COVERED = { day: 3, lesson: 2 };
const SHADES = [0.95, 0.25, 0.55, 0.15];
const PERIOD = 50;

/** A drawn week and a line about the product, beside the form on a wide window. */
export function Pitch() {
  const { t } = useTranslation();
  return (
    <View style={styles.panel}>
      <Column gap="xl" style={styles.content}>
        <Row align="flex-start">
          {WEEK.map((lengths, day) => (
            <Column key={day} grow>
              {lengths.map((length, lesson) => (
                <View
                  key={lesson}
                  style={[
                    styles.lesson,
                    {
                      height: length * PERIOD - space.sm,
                      opacity: SHADES[(day * 3 + lesson) % SHADES.length],
                    },
                    day === COVERED.day &&
                      lesson === COVERED.lesson &&
                      styles.covered,
                  ]}
                />
              ))}
            </Column>
          ))}
        </Row>
        <Column gap="xs">
          <Text variant="figure" colour={colours.onFill}>
            {t('signIn.pitch.title')}
          </Text>
          <Text colour={colours.tint}>{t('signIn.pitch.message')}</Text>
        </Column>
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    margin: space.md,
    padding: space.xl,
    overflow: 'hidden',
    borderRadius: radii.lg,
    backgroundColor: colours.primary,
  },
  content: { width: '100%', maxWidth: 420 },
  lesson: { borderRadius: radii.sm, backgroundColor: colours.onFill },
  covered: { opacity: 1, backgroundColor: colours.highlight },
});
