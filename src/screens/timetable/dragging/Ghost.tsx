import { StyleSheet } from 'react-native';
import { Column, Row } from '../../../components/layout';
import { Text } from '../../../components/Text';
import { Accent } from '../../../components/week/parts';
import type { WeekLesson } from '../../../components/week/types';
import { summarise } from '../../../components/week/wording';
import { colours, radii, space, surfaces } from '../../../theme/tokens';

/** The lessons in hand during a drag. */
export function Ghost({ lessons }: { lessons: WeekLesson[] }) {
  const { title, detail } = summarise(lessons, false);
  return (
    <Row gap="xs" style={styles.ghost}>
      <Accent lessons={lessons} />
      <Column grow gap="none">
        <Text variant="label" numberOfLines={1}>
          {title}
        </Text>
        <Text variant="fine" muted numberOfLines={1}>
          {detail}
        </Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  ghost: {
    ...surfaces.card,
    ...surfaces.floating,
    padding: space.xs,
    borderRadius: radii.sm,
    borderColor: colours.primary,
  },
});
