import { unique } from '@chalkweek/contract/collections';
import type { ClassGroup } from '@chalkweek/contract/school';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ControlProps } from '../../../components/fields/Field';
import { MultiPickerField } from '../../../components/fields/PickerField';
import { optionsOf } from '../wording';

const stagesOf = (classes: ClassGroup[]) =>
  unique(classes.map(({ stage }) => stage));

/** Stages first, then the classes within them. */
export function LinkedClassesField({
  classes,
  ...links
}: ControlProps<string[]> & { classes: ClassGroup[] }) {
  const { t } = useTranslation();
  const isLinked = ({ id }: ClassGroup) => links.value?.includes(id);
  const [stages, setStages] = useState(() =>
    stagesOf(classes.filter(isLinked)),
  );
  const offered = classes.filter(
    group =>
      stages.length === 0 || stages.includes(group.stage) || isLinked(group),
  );
  return (
    <>
      <MultiPickerField
        label={t('setup.classes.linkedStages')}
        placeholder={t('setup.classes.anyStage')}
        options={stagesOf(classes).map(stage => ({
          value: stage,
          label: stage || t('setup.classes.noStage'),
        }))}
        value={stages}
        onChange={setStages}
      />
      <MultiPickerField options={optionsOf(offered)} {...links} />
    </>
  );
}
