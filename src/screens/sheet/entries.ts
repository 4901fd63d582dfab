import type { NewRequirement, SheetEntry } from '@chalkweek/contract/api/sheet';
import { factLine, listOf } from '@chalkweek/contract/phrases';
import { t } from '@chalkweek/contract/words';

export function entryFor({ row, ...added }: NewRequirement): SheetEntry {
  const facts = [
    t('generate.counts.periods', { count: added.periodsPerWeek }),
    t('sheet.preview.perDay', { limit: added.maxPerDay }),
    added.allowDouble &&
      t('sheet.preview.doubles', { count: added.doublesPerWeek ?? 0 }),
    added.teacher ?? t('sheet.preview.anyTeacher'),
    listOf(added.rooms, 'or'),
  ];
  return {
    row,
    name: t('rules.course', { class: added.class, subject: added.subject }),
    details: [factLine(...facts)],
  };
}
