import { sumBy } from '@chalkweek/contract/collections';
import { expect, test } from 'vitest';
import { indexSchool } from '../schoolIndex';
import {
  at,
  group,
  lesson,
  requirement,
  school,
  teacher,
  week,
} from '../test/builders';
import { plantedTimetable } from '../test/plantedSchool';
import { validate } from '../validate';
import { scoreBearers } from './bearers';

/** The score of one course, 8A Maths with Ada. `'1:0 2:4'` is Monday's slot 0 and Tuesday's slot 4. */
function scoreOf(times: string, setup = {}, fields = {}) {
  const lessons = times
    .split(' ')
    .map(time => lesson('m', Number(time[0]), Number(time[2])));
  const requirements = [
    requirement('m', { periodsPerWeek: lessons.length, ...fields }),
  ];
  return validate(school({ requirements, ...setup }), lessons).score;
}

test('classGaps counts free teaching slots before the last lesson, but not breaks or closed ones', () => {
  expect(scoreOf('1:0 1:1').classGaps).toBe(0);
  expect(scoreOf('1:1 1:4').classGaps).toBe(2);
  expect(
    scoreOf('1:1 1:4', { classes: [group('8A', { unavailable: [at(1, 0)] })] })
      .classGaps,
  ).toBe(1);
  expect(scoreOf('1:6').classGaps).toBe(5);
});

test('teacherGaps counts only between the first lesson and the last', () => {
  expect(scoreOf('1:2 1:4').teacherGaps).toBe(0);
  expect(scoreOf('1:1 1:5').teacherGaps).toBe(2);
  expect(
    scoreOf('1:1 1:5', {
      teachers: [teacher('Ada', { unavailable: [at(1, 2)] })],
    }).teacherGaps,
  ).toBe(1);
});

test('missedDays counts meetings that could have a day of their own, a double being one', () => {
  expect(scoreOf('1:0 1:1 1:4').missedDays).toBe(2);
  expect(scoreOf('1:0 1:1 3:0', {}, { doublesPerWeek: 1 }).missedDays).toBe(0);
  expect(scoreOf('1:0 1:2 2:0 3:0 4:0 5:0').missedDays).toBe(0);
});

test('a course is all of a class’s requirements for a subject, with a block counted once', () => {
  const missedDays = (fields: object, slotIndex: number) =>
    validate(
      school({
        requirements: [
          requirement('m', fields),
          requirement('n', { ...fields, teacherId: 'ben' }),
        ],
      }),
      [lesson('m', 1, 0), lesson('n', 1, slotIndex, { teacherId: 'ben' })],
    ).score.missedDays;
  expect(missedDays({}, 1)).toBe(1);
  expect(missedDays({ blockId: 'b' }, 0)).toBe(0);
});

test('unevenDays counts periods above the even day, or more than one short of it', () => {
  expect(scoreOf('1:0 1:1 2:0 3:0 4:0 5:0').unevenDays).toBe(0);
  expect(scoreOf('1:0 1:1 1:2 2:0 3:0 4:0').unevenDays).toBe(2);
  expect(scoreOf('1:0 1:1 1:2 1:3 2:0', week('tttt', 't')).unevenDays).toBe(0);
});

test('longDays allows a teacher one period above the even day, over their working days', () => {
  expect(scoreOf('1:0 1:1').longDays).toBe(0);
  expect(scoreOf('1:0 1:1 1:2 1:4').longDays).toBe(2);
  expect(
    scoreOf('1:0 1:1 1:2 1:4', {
      teachers: [teacher('Ada', { maxDaysPerWeek: 2 })],
    }).longDays,
  ).toBe(1);
});

test('closePairs counts courses of two meetings on neighbouring days, Sunday and Monday included', () => {
  expect(scoreOf('1:0 2:0').closePairs).toBe(1);
  expect(scoreOf('1:0 5:0').closePairs).toBe(0);
  expect(scoreOf('1:0 2:0 3:0').closePairs).toBe(0);
  expect(scoreOf('1:0 7:0', week(...Array(7).fill('tt'))).closePairs).toBe(1);
});

test('the penalty is the weighted sum, and each part is shared out among its bearers', () => {
  const planted = plantedTimetable(1, 6);
  const { penalty, ...parts } = validate(planted.school, planted.lessons).score;
  expect(penalty).toBe(
    10 * parts.classGaps +
      3 * parts.missedDays +
      3 * parts.unevenDays +
      2 * parts.longDays +
      parts.closePairs +
      parts.teacherGaps,
  );
  const bearers = scoreBearers(
    indexSchool(planted.school),
    planted.lessons,
    Infinity,
  );
  const borne = Object.entries(bearers).map(([part, own]) => [
    part,
    sumBy(own, bearer => bearer.amount),
  ]);
  expect(Object.fromEntries(borne)).toEqual(parts);
});
