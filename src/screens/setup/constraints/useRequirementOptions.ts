import { factLine } from '@chalkweek/contract/phrases';
import type { Teacher } from '@chalkweek/contract/school';
import { t } from '@chalkweek/contract/words';
import { namesOf } from '@chalkweek/engine/names';
import type { SchoolIndex } from '@chalkweek/engine/schoolIndex';
import { useMemo } from 'react';
import { sortNaturally } from '../../../utils/names';
import { nameOf, optionsOf } from '../wording';

/** Those who teach the subject come first. */
function teacherOptions({ school, subjects }: SchoolIndex, subjectId: string) {
  const staff = sortNaturally(school.teachers, nameOf);
  const teachesIt = ({ subjectIds }: Teacher) =>
    subjectIds?.includes(subjectId);
  const detail = t('setup.requirements.teaches', {
    subject: subjects.get(subjectId)?.name ?? '',
  });
  return [
    ...optionsOf(staff.filter(teachesIt)).map(option => ({
      ...option,
      detail,
    })),
    ...optionsOf(staff.filter(teacher => !teachesIt(teacher))),
  ];
}

function partnerOptions(index: SchoolIndex, ownId?: string) {
  const names = namesOf(index);
  return index.school.requirements
    .filter(({ id }) => id !== ownId)
    .map(({ id, classId, subjectId, teacherId }) => ({
      value: id,
      label: factLine(names.class(classId), names.subject(subjectId)),
      detail: teacherId && names.teacher(teacherId),
    }));
}

/** The long lists of a requirement's form, kept from one keystroke to the next. */
export const useRequirementOptions = (
  index: SchoolIndex,
  subjectId: string,
  ownId?: string,
) => ({
  teachers: useMemo(() => teacherOptions(index, subjectId), [index, subjectId]),
  partners: useMemo(() => partnerOptions(index, ownId), [index, ownId]),
});
