import type { LessonDetails } from '@chalkweek/contract/api/cover';
import { formatDate } from '@chalkweek/contract/calendar';
import { courseText } from '@chalkweek/contract/coverPhrases';
import { factLine } from '@chalkweek/contract/phrases';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Row } from '../../components/layout';
import { Text } from '../../components/Text';
import { radii, space, tones } from '../../theme/tokens';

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
  return (
    <Row wrap justify="flex-end">
      <View style={styles.clock}>
        <Text variant="label" tone="primary">
          {slot.start}
        </Text>
        <Text variant="fine" tone="primary">
          {slot.end}
        </Text>
      </View>
      <View style={[styles.accent, { backgroundColor: colour }]} />
      <Column grow gap="none" style={styles.words}>
        <Text variant="strong">{courseText(lesson)}</Text>
        <Text variant="caption" muted>
          {factLine(
            date && formatDate(date),
            slot.label,
            roomName ?? undefined,
          )}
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
  words: { minWidth: 120 },
  more: { marginTop: 4 },
});
