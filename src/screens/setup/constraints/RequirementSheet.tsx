import { resources, type SetupRow } from '@chalkweek/contract/api/setup';
import { defaultMaxPerDay } from '@chalkweek/contract/defaults';
import type { RequirementForm } from '@chalkweek/contract/setupForms';
import { namesOf } from '@chalkweek/engine/names';
import { teachingDays } from '@chalkweek/engine/schoolIndex';
import { useTranslation } from 'react-i18next';
import { MoreOptions } from '../../../components/fields/MoreOptions';
import {
  MultiPickerField,
  PickerField,
} from '../../../components/fields/PickerField';
import { SwitchField } from '../../../components/fields/SwitchField';
import { NumberField } from '../../../components/fields/TextField';
import { Row } from '../../../components/layout';
import { RowSheet } from '../rows/RowSheet';
import { type RowSheetProps, useRowForm } from '../rows/useRowForm';
import { TimesField } from '../times/TimesField';
import { optionsOf } from '../wording';
import { FlagBanners, useFlags } from './findings';
import { TypedLoad } from './TypedLoad';
import { useRequirementOptions } from './useRequirementOptions';

interface Props extends RowSheetProps<SetupRow<'requirements'>> {
  /** What a new requirement starts with. */
  preset: { classId?: string; teacherId?: string };
}

export function RequirementSheet({ setup, row, preset, onClose }: Props) {
  const { t } = useTranslation();
  const { school, week } = setup;
  const names = namesOf(setup);
  const flagsOf = useFlags();
  const usualMaximum = ({ periodsPerWeek, allowDouble }: RequirementForm) =>
    defaultMaxPerDay(periodsPerWeek || 1, teachingDays(week), allowDouble);

  const { sheet, field, values } = useRowForm(resources.requirements, {
    row,
    onClose,
    nameOf: ({ classId, subjectId }) =>
      t('rules.course', {
        class: names.class(classId),
        subject: names.subject(subjectId),
      }),
    blank: last => ({ ...preset, classId: last?.classId ?? preset.classId }),
    // A maximum that is the usual one goes on following the periods.
    valuesOf: stored => ({
      ...stored,
      maxPerDay:
        stored.maxPerDay === usualMaximum(stored)
          ? undefined
          : stored.maxPerDay,
    }),
  });
  const options = useRequirementOptions(setup, values.subjectId, row?.id);
  const partnerIds =
    values.runsWith ??
    (row ? setup.blockOf(row) : [])
      .map(({ id }) => id)
      .filter(id => id !== row?.id);

  function allowDoubles(isAllowed: boolean) {
    field('allowDouble').onChange(isAllowed);
    if (!isAllowed) {
      field('doublesPerWeek').onChange(undefined);
    }
  }

  function askForDoubles(count?: number) {
    field('doublesPerWeek').onChange(count);
    if (count) {
      allowDoubles(true);
    }
  }

  return (
    <RowSheet
      {...sheet}
      title={t(`setup.requirements.${row ? 'edit' : 'add'}`)}
    >
      {row && <FlagBanners flags={flagsOf('requirements', [row])} />}
      <Row align="flex-start">
        <PickerField
          grow
          label={t('setup.requirements.class')}
          options={optionsOf(school.classes)}
          {...field('classId')}
        />
        <PickerField
          grow
          label={t('setup.requirements.subject')}
          options={optionsOf(school.subjects)}
          {...field('subjectId')}
        />
      </Row>
      <PickerField
        optional
        presorted
        label={t('setup.requirements.teacher')}
        placeholder={t('setup.requirements.anyTeacher')}
        options={options.teachers}
        {...field('teacherId')}
      />
      <Row align="flex-start">
        <NumberField
          grow
          label={t('setup.requirements.periodsPerWeek')}
          {...field('periodsPerWeek')}
        />
        <NumberField
          grow
          label={t('setup.requirements.maxPerDay')}
          placeholder={t('setup.requirements.automatic', {
            number: usualMaximum(values),
          })}
          {...field('maxPerDay')}
        />
      </Row>
      <TypedLoad
        setup={setup}
        typed={values}
        replacedIds={[row?.id, ...partnerIds]}
      />
      <SwitchField
        label={t('setup.requirements.allowDouble')}
        hint={t('setup.requirements.allowDoubleHint')}
        {...field('allowDouble')}
        onChange={allowDoubles}
      />
      <MoreOptions
        label={t('setup.times.fixed')}
        startOpen={!!row?.fixedSlots?.length}
      >
        <TimesField
          hideLabel
          marks="fixed"
          hint={t('setup.requirements.fixedHint')}
          week={week}
          {...field('fixedSlots')}
        />
      </MoreOptions>
      <MoreOptions
        startOpen={
          !!(
            row?.doublesPerWeek ||
            row?.roomIds?.length ||
            row?.unavailable?.length ||
            row?.blockId
          )
        }
      >
        <NumberField
          optional
          label={t('setup.requirements.doublesPerWeek')}
          {...field('doublesPerWeek')}
          onChange={askForDoubles}
        />
        <MultiPickerField
          optional
          label={t('setup.requirements.rooms')}
          placeholder={t('setup.requirements.noRoom')}
          options={optionsOf(school.rooms)}
          {...field('roomIds')}
        />
        <MultiPickerField
          optional
          label={t('setup.requirements.runsWith')}
          hint={t('setup.requirements.runsWithHint')}
          placeholder={t('setup.requirements.nothing')}
          options={options.partners}
          {...field('runsWith')}
          value={partnerIds}
        />
        <TimesField week={week} {...field('unavailable')} />
      </MoreOptions>
    </RowSheet>
  );
}
