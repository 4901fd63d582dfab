import type { ClassGroup, Requirement } from '@chalkweek/contract/school';
import { classLoad } from '@chalkweek/engine/classLoad';
import type { SchoolIndex } from '@chalkweek/engine/schoolIndex';
import { useTranslation } from 'react-i18next';
import { LoadBar } from '../LoadBar';

export function ClassLoad({
  setup,
  group,
  rows,
}: {
  setup: SchoolIndex;
  group: ClassGroup;
  rows: Requirement[];
}) {
  const { t } = useTranslation();
  const load = classLoad(setup, group, rows);
  return (
    <LoadBar
      percent={(100 * load.periods) / load.slots}
      label={t('setup.requirements.loadOf', { name: group.name })}
      caption={t('setup.requirements.load', load)}
    />
  );
}
