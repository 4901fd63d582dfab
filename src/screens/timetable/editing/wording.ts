import { unique } from '@chalkweek/contract/collections';
import { listOf } from '@chalkweek/contract/phrases';
import { t } from '@chalkweek/contract/words';
import type { Allowed } from '@chalkweek/engine/edit/drops';
import type { Piece } from '@chalkweek/engine/edit/pieces';
import type { Names } from '@chalkweek/engine/names';
import type { WeekCell } from '../../../components/week/types';
import type { Verdict } from './useDrops';

/** Each verdict has an icon of its own, so that colour is never the only sign. */
export const LOOKS = {
  better: { tone: 'success', icon: 'thumb-up' },
  same: { tone: 'success', icon: 'check-bold' },
  worse: { tone: 'warning', icon: 'thumb-down-outline' },
  chain: { tone: 'info', icon: 'shuffle-variant' },
  refused: { tone: 'neutral', icon: 'cancel' },
} as const;

export function trendOf({ change }: Allowed) {
  if (change === 0) {
    return 'same';
  }
  return change < 0 ? 'better' : 'worse';
}

/** "8B French and 2 more" */
export function nameOf(
  names: Names,
  { lessons }: Piece,
  first = lessons[0],
): string {
  const lesson = names.requirement(first.requirementId);
  const count = unique(lessons.map(own => own.requirementId)).length - 1;
  return count > 0 ? t('grid.lesson.together', { lesson, count }) : lesson;
}

export function describeDrop(
  names: Names,
  { moves }: Allowed,
  isChain = false,
): string {
  const [{ piece, to }, ...rest] = moves;
  const lesson = nameOf(names, piece);
  const time = to ? names.slot(to) : '';
  if (isChain) {
    return t('grid.done.chain', { lesson, time, count: moves.length });
  }
  const others = listOf(rest.map(move => nameOf(names, move.piece)));
  return others
    ? t('grid.done.swapped', { lesson, others })
    : t('grid.done.moved', { lesson, time });
}

export function showVerdict(
  verdict: Verdict,
): Required<Pick<WeekCell, 'mark' | 'hint'>> & Pick<WeekCell, 'dimmed'> {
  if ('change' in verdict) {
    const trend = trendOf(verdict);
    const points = Math.abs(verdict.change);
    const label = {
      better: `−${points}`,
      same: undefined,
      worse: `+${points}`,
    }[trend];
    return {
      mark: { ...LOOKS[trend], label },
      hint: t(`grid.verdict.${trend}`, { points }),
    };
  }
  const { reason, chain } = verdict;
  if (!chain) {
    return {
      mark: LOOKS.refused,
      hint: t('grid.verdict.refused', { reason }),
      dimmed: true,
    };
  }
  const count = chain.moves.length;
  return {
    mark: { ...LOOKS.chain, label: String(count) },
    hint: t('grid.verdict.chain', { reason, count }),
  };
}
