import { parseSchoolFile } from '@chalkweek/contract/schoolFile';
import { expect, test } from 'vitest';
import { applyChanges } from '../changes';
import { precheck } from '../precheck';
import { exhaustive } from '../test/exhaustive';
import { hemmedIn } from '../test/hemmedIn';
import { plantedTimetable } from '../test/plantedSchool';
import { followFirstFixes, isSolved } from '../test/rounds';
import { tinySchool } from '../test/tinySchool';
import { validate } from '../validate';
import { refute } from './proof/refute';

const seeds = (count: number) => [...Array(count).keys()];

test('a tiny school is called impossible exactly when exhaustive search finds nothing', () => {
  for (const seed of seeds(150)) {
    const school = tinySchool(seed);
    const isRefuted =
      precheck(school).problems.length > 0 ||
      refute(school, { deadline: Infinity, choices: Infinity }) ===
        'impossible';
    expect(isRefuted, school.name).toBe(exhaustive(school) === null);
  }
});

test('every cause in a tiny school has well-formed fixes, and the first ones give a timetable', () => {
  for (const seed of seeds(150)) {
    const tiny = tinySchool(seed);
    const { reports, school } = followFirstFixes(tiny);
    for (const { message, fixes } of reports[0] ?? []) {
      expect(fixes.length, `${tiny.name}: ${message}`).toBeOneOf([1, 2, 3]);
      for (const fix of fixes) {
        expect(`${message} ${fix.message}`).not.toMatch(
          /\bq\d|\b(ada|8a|maths)\b|undefined|NaN|\{\{|causes\.| [ ,.]| $/,
        );
        expect(
          parseSchoolFile(applyChanges(tiny, fix.changes)).ok,
          fix.message,
        ).toBe(true);
      }
    }
    expect(isSolved(school), tiny.name).toBe(true);
  }
});

test('a school hemmed in around a valid timetable is never called impossible', () => {
  for (const seed of seeds(25)) {
    const planted = plantedTimetable(seed, 6);
    const school = hemmedIn(planted.school, planted.lessons, seed);
    expect(validate(school, planted.lessons).violations).toEqual([]);
    expect(precheck(school).problems).toEqual([]);
    expect(
      refute(school, { deadline: Infinity, choices: 30 }),
      school.name,
    ).not.toBe('impossible');
  }
});
