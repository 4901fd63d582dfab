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

export function kindOf(verdict: Verdict) {
  if ('change' in verdict) {
    return trendOf(verdict);
  }
  return verdict.chainLength ? 'chain' : 'refused';
}

export function explainVerdict(verdict: Verdict): string {
  if ('change' in verdict) {
    return t(`grid.verdict.${trendOf(verdict)}`, {
      points: Math.abs(verdict.change),
    });
  }
  const { reason, chainLength: count } = verdict;
  return count
    ? t('grid.verdict.refusedButChain', { reason: reason(), count })
    : reason();
}

export function showVerdict(verdict: Verdict): Partial<WeekCell> {
  if ('change' in verdict) {
    const trend = trendOf(verdict);
    const points = Math.abs(verdict.change);
    const label = {
      better: `−${points}`,
      same: undefined,
      worse: `+${points}`,
    }[trend];
    return { mark: { ...LOOKS[trend], label }, hint: explainVerdict(verdict) };
  }
  const count = verdict.chainLength;
  return count
    ? {
        mark: { ...LOOKS.chain, label: String(count), untinted: true },
        hint: t('grid.verdict.chain', { count }),
      }
    : { mark: LOOKS.refused, hint: t('grid.verdict.refused'), dimmed: true };
}
