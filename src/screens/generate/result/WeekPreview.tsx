import type { Version } from '@chalkweek/contract/api/versions';
import { groupBy } from '@chalkweek/contract/collections';
import {
  indexSchool,
  type SchoolIndex,
  timeKey,
} from '@chalkweek/engine/schoolIndex';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../../../components/Card';
import { PickerField } from '../../../components/fields/PickerField';
import { daysOf } from '../../../components/week/days';
import type { CellAt } from '../../../components/week/types';
import { Week } from '../../../components/week/Week';
import { sortNaturally } from '../../../utils/names';

function cellsOf(
  index: SchoolIndex,
  { lessons }: Version,
  classId: string,
): CellAt {
  const own = lessons.flatMap(lesson => {
    const requirement = index.requirements.get(lesson.requirementId);
    const subject = requirement && index.subjects.get(requirement.subjectId);
    if (!subject || !index.classIdsOf(requirement).includes(classId)) {
      return [];
    }
    const teacher = index.teachers.get(lesson.teacherId);
    const room = index.rooms.get(lesson.roomId ?? '');
    const { name: title, colour } = subject;
    return { ...lesson, title, colour, details: [teacher?.name, room?.name] };
  });
  const byTime = groupBy(own, timeKey);
  return time => ({ lessons: byTime.get(timeKey(time)) ?? [] });
}

export function WeekPreview({ version }: { version: Version }) {
  const { t } = useTranslation();
  const { school } = version;
  const [chosenId, choose] = useState<string>();
  const options = useMemo(
    () =>
      sortNaturally(school.classes, row => row.name)
        .filter(row => !row.isCombination)
        .map(({ id, name }) => ({ value: id, label: name })),
    [school],
  );
  const classId = chosenId ?? options[0]?.value;
  const cellAt = useMemo(
    () => cellsOf(indexSchool(version.school), version, classId),
    [version, classId],
  );
  return (
    <Section title={t('generate.preview.title')}>
      <PickerField
        presorted
        label={t('generate.preview.class')}
        options={options}
        value={classId}
        onChange={choose}
      />
      <Week days={daysOf(school)} cellAt={cellAt} />
    </Section>
  );
}
