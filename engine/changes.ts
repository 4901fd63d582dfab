import { groupBy } from '@chalkweek/contract/collections';
import type { Change } from '@chalkweek/contract/report';
import type { School } from '@chalkweek/contract/school';

function changeRow<Row extends object>(row: Row, { set }: Change): Row {
  const changed = { ...row, ...set };
  for (const [field, value] of Object.entries(set)) {
    if (value === null) delete changed[field];
  }
  return changed;
}

/**
 * A copy of the school with the changes made in order; untouched rows are shared.
 * Changes from outside the engine can hold anything, so pass the result to `parseSchoolFile`.
 */
export function applyChanges(
  school: School,
  changes: readonly Change[],
): School {
  const byTable = groupBy(changes, change => change.table);
  const changed = <Row extends { id: string }>(
    table: Change['table'],
    rows: Row[],
  ) => {
    const own = byTable.get(table);
    if (!own) return rows;
    const byRow = groupBy(own, change => change.id);
    return rows.map(
      row => byRow.get(row.id)?.reduce<Row>(changeRow, row) ?? row,
    );
  };
  return {
    ...school,
    templates: changed('templates', school.templates),
    subjects: changed('subjects', school.subjects),
    rooms: changed('rooms', school.rooms),
    classes: changed('classes', school.classes),
    teachers: changed('teachers', school.teachers),
    requirements: changed('requirements', school.requirements),
  };
}
