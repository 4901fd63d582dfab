import type { Requirement, Teacher } from '@chalkweek/contract/school';
import { type SubjectId, SUBJECTS } from './subjects';

type Course = Omit<Requirement, 'id' | 'teacherId' | 'maxPerDay'> & {
  subjectId: SubjectId;
};

const TEACHING_DAYS = 5;

export const ONE_DOUBLE = { allowDouble: true, doublesPerWeek: 1 };

export const coursesOf =
  (classId: string, roomIds: string[]) =>
  (
    subjectId: SubjectId,
    periodsPerWeek: number,
    more: Partial<Course> = {},
  ): Course => ({
    classId,
    subjectId,
    periodsPerWeek,
    roomIds,
    ...more,
  });

export const teacherIdOf = (name: string) =>
  name
    .toLowerCase()
    .normalize('NFD')
    .replace(/ /g, '-')
    .replace(/[^a-z-]/g, '');

export const department = (
  subjectIds: SubjectId[],
  names: string[],
  terms: Partial<Teacher> = {},
): Teacher[] =>
  names.map(name => ({
    id: teacherIdOf(name),
    name,
    maxPeriodsPerWeek: 26,
    subjectIds,
    ...terms,
  }));

/** Gives each course to the teacher of its subject who has the most periods to spare. */
export function curriculum(teachers: Teacher[], courses: Course[]) {
  const staff = teachers.map(teacher => ({
    ...teacher,
    spare: teacher.maxPeriodsPerWeek,
    fixedTo: new Set<SubjectId>(),
  }));
  const requirements = courses.map((course): Requirement => {
    const [teacher] = staff
      .filter(
        ({ subjectIds, fixedTo }) =>
          subjectIds?.includes(course.subjectId) &&
          !fixedTo.has(course.subjectId),
      )
      .sort((a, b) => b.spare - a.spare);
    teacher.spare -= course.periodsPerWeek;
    // A subject's fixed courses all meet at once, so nobody can take two.
    if (course.fixedSlots) teacher.fixedTo.add(course.subjectId);
    return {
      ...course,
      id: `${course.classId}-${course.subjectId}`,
      teacherId: teacher.id,
      maxPerDay: course.allowDouble
        ? 2
        : Math.ceil(course.periodsPerWeek / TEACHING_DAYS),
    };
  });
  const subjects = [...new Set(courses.map(course => course.subjectId))].map(
    id => ({ id, ...SUBJECTS[id] }),
  );
  return { subjects, teachers, requirements };
}
