import { byId, groupBy, sumBy, unique } from '@chalkweek/contract/collections';
import { LIMITS, SLOTS_PER_WEEK } from '@chalkweek/contract/limits';
import type { School, Teacher } from '@chalkweek/contract/school';
import { t } from '@chalkweek/contract/words';
import { indexSchool, type SchoolIndex } from '@chalkweek/engine/schoolIndex';
import { invalid } from '../../http/refusal';
import { countSetup } from '../../setup/counts';
import { complaintsAbout } from '../problems';
import type { Sheet } from '../read/readSheet';
import { directoryOf } from './directory';
import { contradictions, type Edit, editsFor } from './edits';

export type Plan = ReturnType<typeof planImport>;

function mapSubjects({ teachers }: SchoolIndex, edits: Edit[]) {
  for (const { wish } of edits) {
    const teacher = wish.teacherId && teachers.get(wish.teacherId);
    if (teacher)
      teacher.subjectIds = unique([
        ...(teacher.subjectIds ?? []),
        wish.subjectId,
      ]);
  }
}

/** A limit that nobody chose must not make the school impossible. */
function makeRoomForLoads(school: School, newTeachers: Teacher[]) {
  const taught = groupBy(school.requirements, row => row.teacherId);
  for (const teacher of newTeachers) {
    const load = sumBy(taught.get(teacher.id) ?? [], row => row.periodsPerWeek);
    teacher.maxPeriodsPerWeek = Math.min(
      SLOTS_PER_WEEK,
      Math.max(teacher.maxPeriodsPerWeek, load),
    );
  }
}

/** Changes `school` to what the sheet asks for, and tells how. With problems, it must not be saved. */
export function planImport(school: School, sheet: Sheet) {
  const problems = [...sheet.problems];
  const { registers, addressed, wishOf } = directoryOf(school);
  const wishes = sheet.rows.flatMap(
    row => wishOf(row, complaintsAbout(row.row, problems)) ?? [],
  );
  const edits = editsFor(school, wishes, problems);

  const edited = edits.map(({ after }) => after);
  school.requirements = [...byId([...school.requirements, ...edited]).values()];
  const { requirements, periods } = countSetup(school);
  if (requirements > LIMITS.requirements || periods > LIMITS.lessons) {
    const most = { requirements: LIMITS.requirements, periods: LIMITS.lessons };
    throw invalid(t('sheet.refused.schoolTooLarge', most));
  }

  const index = indexSchool(school);
  mapSubjects(index, edits);
  makeRoomForLoads(school, registers.teachers.added);
  for (const edit of edits) problems.push(...contradictions(index, edit));
  return { sheet, index, problems, edits, registers, addressed };
}
