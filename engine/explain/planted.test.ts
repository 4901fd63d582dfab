import { parseSchoolFile } from '@chalkweek/contract/schoolFile';
import { describe, expect, test } from 'vitest';
import { applyChanges } from '../changes';
import { FAULT_KINDS, plantFault, type Fault } from '../test/faults';
import { plantedTimetable } from '../test/plantedSchool';
import { followFirstFixes, isSolved } from '../test/rounds';

describe.each([2, 3, 4])('in solvable school %i', seed => {
  const planted = plantedTimetable(seed, 6);
  const periodsOf = ({ requirements }: typeof planted.school) =>
    requirements.map(row => row.periodsPerWeek);

  function expectFoundAndFixed(...faults: Fault[]) {
    const spoilt = applyChanges(
      planted.school,
      faults.flatMap(fault => fault.changes),
    );
    const { reports, school } = followFirstFixes(spoilt);
    const named = reports[0].flatMap(cause =>
      cause.mentions.map(mention => mention.id),
    );
    for (const { culprits } of faults) {
      expect(
        named.filter(id => culprits.includes(id)),
        reports[0].map(cause => cause.message).join(' '),
      ).not.toEqual([]);
    }
    expect(parseSchoolFile(school).ok).toBe(true);
    expect(periodsOf(school)).toEqual(periodsOf(planted.school));
    expect(isSolved(school)).toBe(true);
  }

  test.each(FAULT_KINDS)(
    'the report points at %s, and its first fixes give a timetable',
    kind => {
      expectFoundAndFixed(plantFault(kind, planted, seed)!);
    },
  );

  test.each(
    FAULT_KINDS.map(
      (kind, i) =>
        [kind, FAULT_KINDS[(i + seed + 2) % FAULT_KINDS.length]] as const,
    ),
  )('it points at both %s and %s', (kind, otherKind) => {
    const first = plantFault(kind, planted, seed)!;
    expectFoundAndFixed(
      first,
      plantFault(otherKind, planted, seed + 100, first.culprits)!,
    );
  });
});
