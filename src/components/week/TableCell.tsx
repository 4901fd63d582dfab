import type { Slot } from '@chalkweek/contract/school';
import { t } from '@chalkweek/contract/words';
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
}

export function TableCell({ compact, ...frame }: Props) {
  const { slot, cell } = frame;
  const { lessons, mark, dimmed } = cell;
  const { title, detail } = summarise(lessons, compact);
  const closed = cell.unavailable && !compact && t('grid.week.unavailable');
  const flags = <Flags mark={mark} locked={cell.locked} />;
  return (
    <CellFrame {...frame} style={[styles.cell, compact && styles.compact]}>
      <Accent lessons={lessons} dimmed={dimmed} />
      <View style={styles.words}>
        <View style={styles.line}>
          <Text grow variant="fine" muted numberOfLines={1}>
            {compact ? slot.start : `${slot.label} · ${spanOf(slot)}`}
          </Text>
          {!compact && flags}
        </View>
        {lessons.length > 0 && (
          <Text
            variant="label"
            muted={dimmed}
            numberOfLines={1}
            style={lessons.every(own => own.struck) && styles.struck}
          >
            {title}
          </Text>
        )}
        <View style={styles.line}>
          {!(compact && mark) && (
            <Text grow variant="fine" muted numberOfLines={1}>
              {detail || closed}
            </Text>
          )}
          {compact && flags}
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
  compact: { gap: 3, paddingHorizontal: 3 },
  words: { flex: 1 },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: typography.fine.lineHeight,
  },
  struck: { textDecorationLine: 'line-through' },
});
