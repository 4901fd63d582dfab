import type { Slot } from '@chalkweek/contract/school';
import { t } from '@chalkweek/contract/words';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, sizes, space, typography } from '../../theme/tokens';
import { Text } from '../Text';
import { Accent, CellFrame, Flags } from './parts';
import type { WeekCell } from './types';
import { spanOf, summarise } from './wording';

interface Props {
  dayName: string;
  slot: Slot;
  cell: WeekCell;
  compact: boolean;
  /** Has no room for a label or flags beside the times. */
  narrow: boolean;
}

// A pick-up changes the ground of every cell, but few of their words.
const Fine = memo(({ text }: { text: string }) => (
  <Text grow variant="fine" muted numberOfLines={1}>
    {text}
  </Text>
));

const Title = memo(
  ({
    text,
    muted,
    struck,
  }: {
    text: string;
    muted?: boolean;
    struck: boolean;
  }) => (
    <Text
      variant="label"
      muted={muted}
      numberOfLines={1}
      style={struck && styles.struck}
    >
      {text}
    </Text>
  ),
);

export function TableCell({ compact, narrow, ...frame }: Props) {
  const { slot, cell } = frame;
  const { lessons, mark, dimmed } = cell;
  const { title, detail } = summarise(lessons, compact);
  const closed = cell.unavailable && !compact ? t('grid.week.unavailable') : '';
  const times = narrow ? spanOf(slot) : `${slot.label} · ${spanOf(slot)}`;
  const flags = <Flags {...mark} locked={cell.locked} />;
  return (
    <CellFrame {...frame} style={[styles.cell, compact && styles.compact]}>
      <Accent lessons={lessons} dimmed={dimmed} />
      <View style={styles.words}>
        <View style={styles.line}>
          <Fine text={compact ? slot.start : times} />
          {!narrow && flags}
        </View>
        {lessons.length > 0 && (
          <Title
            text={title}
            muted={dimmed}
            struck={lessons.every(own => own.struck)}
          />
        )}
        <View style={styles.line}>
          {!(compact && mark) && <Fine text={detail || closed} />}
          {narrow && flags}
        </View>
        {cell.note ? (
          <Text variant="small" muted tone={mark?.tone}>
            {cell.note}
          </Text>
        ) : null}
      </View>
    </CellFrame>
  );
}

const styles = StyleSheet.create({
  cell: {
    flexGrow: 1,
    flexDirection: 'row',
    gap: space.xs,
    minWidth: 0,
    minHeight: sizes.target,
    padding: 5,
    paddingHorizontal: space.xs,
    borderRadius: radii.sm,
  },
  compact: { gap: 2, paddingLeft: 2, paddingRight: 0 },
  words: { flex: 1 },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: typography.fine.lineHeight,
  },
  struck: { textDecorationLine: 'line-through' },
});
