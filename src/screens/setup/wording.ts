import type { Teacher } from '@chalkweek/contract/school';
import { t } from '@chalkweek/contract/words';
import { namesOf } from '@chalkweek/engine/names';
import type { Closable, SchoolIndex } from '@chalkweek/engine/schoolIndex';

export const nameOf = ({ name }: { name: string }) => name;

export const optionsOf = (
  rows: readonly {
    id: string;
    name: string;
    colour?: string;
    stage?: string;
  }[],
) =>
  rows.map(({ id, name, colour, stage }) => ({
    value: id,
    label: name,
    detail: stage,
    colour,
  }));

export const closureFact = ({ unavailable }: Closable) =>
  !!unavailable?.length &&
  t('setup.times.unavailableCount', { count: unavailable.length });

export const subjectsLine = (
  { subjectIds = [] }: Teacher,
  index: SchoolIndex,
) =>
  subjectIds.map(namesOf(index).subject).join(', ') ||
  t('setup.teachers.noSubjects');
