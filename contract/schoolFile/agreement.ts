import { byId, groupBy, sumBy } from '../collections';
import { LIMITS } from '../limits';
import {
  type ClassGroup,
  type Requirement,
  ROW_LISTS,
  type School,
  type Template,
  type Time,
} from '../school';
import { t } from '../words';
import {
  blockProblems,
  combinationProblems,
  doublesProblems,
  isTimezone,
  templateProblems,
  timeProblems,
  within,
  type FieldProblem,
} from './rowChecks';

type Referable = Exclude<(typeof ROW_LISTS)[number], 'requirements'>;

/** The positions of the values that came earlier too. */
function repeats(values: readonly (string | number)[]) {
  const seen = new Set<string | number>();
  const positions: number[] = [];
  values.forEach((value, position) => {
    if (seen.has(value)) positions.push(position);
    seen.add(value);
  });
  return positions;
}

const listedTwice = (
  field: string,
  values: readonly (string | number)[] = [],
) =>
  repeats(values).map(position => ({
    path: [field, position],
    message: t('schoolFile.listedTwice'),
  }));

const misnumberedSlots = ({ slots }: Template) =>
  slots.flatMap(({ index }, position) =>
    index === position
      ? []
      : {
          path: ['slots', position, 'index'],
          message: t('schoolFile.slotIndex', { position }),
        },
  );

function* wholeSchoolProblems(school: School): Generator<FieldProblem> {
  if (!isTimezone(school.timezone)) {
    yield { path: ['timezone'], message: t('schoolFile.timezone') };
  }
  yield* listedTwice('weekDays', school.weekDays);
  yield* listedTwice(
    'dayAssignments',
    school.dayAssignments.map(day => day.weekday),
  );
  const total = sumBy(school.requirements, row => row.periodsPerWeek);
  if (total > LIMITS.lessons) {
    yield {
      path: ['requirements'],
      message: t('schoolFile.tooManyLessons', { total, limit: LIMITS.lessons }),
    };
  }
  for (const table of ROW_LISTS) {
    const ids = school[table].map(row => row.id);
    for (const position of repeats(ids)) {
      yield {
        path: [table, position, 'id'],
        message: t('schoolFile.duplicateId', { id: ids[position] }),
      };
    }
  }
}

function* eachRow<Row>(
  table: string,
  rows: Row[],
  check: (row: Row) => FieldProblem[],
) {
  for (let position = 0; position < rows.length; position++) {
    yield* within([table, position], check(rows[position]));
  }
}

/** Where the rows of a well-shaped school contradict each other. Lazy, so that a caller can stop early. */
export function* disagreements(school: School): Generator<FieldProblem> {
  const known = {
    templates: byId(school.templates),
    subjects: byId(school.subjects),
    rooms: byId(school.rooms),
    classes: byId(school.classes),
    teachers: byId(school.teachers),
  };
  const blocks = groupBy(school.requirements, row => row.blockId);
  const slotCounts = new Map(
    school.dayAssignments.map(({ weekday, templateId }) => [
      weekday,
      // A missing template is reported once, not again for each time on its day.
      known.templates.get(templateId)?.slots.length ?? Infinity,
    ]),
  );

  const reference = (
    path: PropertyKey[],
    table: Referable,
    id?: string,
  ): FieldProblem[] =>
    id === undefined || known[table].has(id)
      ? []
      : [{ path, message: t(`schoolFile.unknown.${table}`, { id }) }];

  const references = (field: string, table: Referable, ids: string[] = []) => [
    ...ids.flatMap((id, position) => reference([field, position], table, id)),
    ...listedTwice(field, ids),
  ];

  const closures = (row: { unavailable?: Time[] }) =>
    within(['unavailable'], timeProblems(row.unavailable, slotCounts));

  const nestedCombinations = ({ linkedClassIds = [] }: ClassGroup) =>
    linkedClassIds.flatMap((id, position) => {
      const linked = known.classes.get(id);
      if (!linked?.isCombination) return [];
      return {
        path: ['linkedClassIds', position],
        message: t('schoolFile.linksCombination', { name: linked.name }),
      };
    });

  const blockDifferences = (row: Requirement) => {
    const first = row.blockId && blocks.get(row.blockId)?.[0];
    return first ? blockProblems(row, first, first.id) : [];
  };

  yield* wholeSchoolProblems(school);
  yield* eachRow('templates', school.templates, row => [
    ...misnumberedSlots(row),
    ...templateProblems(row),
  ]);
  yield* eachRow('dayAssignments', school.dayAssignments, row =>
    reference(['templateId'], 'templates', row.templateId),
  );
  yield* eachRow('rooms', school.rooms, closures);
  yield* eachRow('classes', school.classes, row => [
    ...combinationProblems(row),
    ...references('linkedClassIds', 'classes', row.linkedClassIds),
    ...nestedCombinations(row),
    ...closures(row),
  ]);
  yield* eachRow('teachers', school.teachers, row => [
    ...references('subjectIds', 'subjects', row.subjectIds),
    ...closures(row),
  ]);
  yield* eachRow('requirements', school.requirements, row => [
    ...reference(['classId'], 'classes', row.classId),
    ...reference(['subjectId'], 'subjects', row.subjectId),
    ...reference(['teacherId'], 'teachers', row.teacherId),
    ...references('roomIds', 'rooms', row.roomIds),
    ...closures(row),
    ...within(['fixedSlots'], timeProblems(row.fixedSlots, slotCounts)),
    ...listedTwice(
      'fixedSlots',
      row.fixedSlots?.map(time => `${time.weekday}:${time.slotIndex}`),
    ),
    ...doublesProblems(row),
    ...blockDifferences(row),
  ]);
}
