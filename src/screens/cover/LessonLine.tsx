import type { LessonDetails } from '@chalkweek/contract/api/cover';
import { courseText } from '@chalkweek/contract/coverPhrases';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Row } from '../../components/layout';
import { Text } from '../../components/Text';
import { detailLine } from '../../components/week/wording';
import { radii, space, tones } from '../../theme/tokens';
import { formatDate } from '../../utils/dates';

interface Props {
  lesson: LessonDetails;
  /** Left out where the screen is about one day. */
  date?: string;
  action?: ReactNode;
  children?: ReactNode;
}

/** A lesson with its times, class, subject and room. */
export function LessonLine({ lesson, date, action, children }: Props) {
  const { slot, colour, roomName } = lesson;
  const details = [date && formatDate(date), slot.label, roomName ?? undefined];
  return (
    <Row>
      <View style={styles.clock}>
        <Text variant="label" tone="primary">
          {slot.start}
        </Text>
        <Text variant="fine" tone="primary">
          {slot.end}
        </Text>
      </View>
      <View style={[styles.accent, { backgroundColor: colour }]} />
      <Column grow gap="none">
        <Text variant="strong">{courseText(lesson)}</Text>
        <Text variant="caption" muted>
          {detailLine({ details })}
        </Text>
        <Row wrap gap="xs" style={styles.more}>
          {children}
        </Row>
      </Column>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  clock: {
    alignItems: 'center',
    minWidth: 52,
    padding: space.xs,
    borderRadius: radii.sm,
    backgroundColor: tones.primary.wash,
  },
  accent: { alignSelf: 'stretch', width: 4, borderRadius: radii.pill },
  more: { marginTop: 4 },
});
