import {
  exportSchoolFile,
  importSchoolFile,
} from '@chalkweek/contract/api/schoolFile';
import { expect, test } from 'vitest';
import { smallSchool } from '../test/smallSchool';
import { serverForSuite } from '../test/suite';

const { make } = await serverForSuite();

function schoolWithEveryField() {
  const school = { ...smallSchool(), timezone: 'Asia/Tokyo' };
  const times = [{ weekday: 2, slotIndex: 5 }];
  school.dayAssignments.reverse();
  school.rooms.unshift({
    id: 'z "{,}\\',
    name: "理科室 🧪 '; --",
    capacity: 30,
    unavailable: times,
  });
  school.classes[0].unavailable = [];
  school.classes.unshift({
    id: 'both',
    name: 'Both',
    stage: '',
    isCombination: true,
    linkedClassIds: ['9b', '9a'],
  });
  Object.assign(school.teachers[0], {
    email: 'ada@example.org',
    unavailable: times,
    maxPeriodsPerDay: 5,
    maxDaysPerWeek: 5,
    maxConsecutive: 3,
  });
  school.requirements[0].allowDouble = false;
  school.requirements.unshift({
    id: 'NULL',
    classId: 'both',
    subjectId: 'maths',
    periodsPerWeek: 2,
    maxPerDay: 2,
    allowDouble: true,
    doublesPerWeek: 1,
    fixedSlots: [{ weekday: 1, slotIndex: 4 }],
    roomIds: [school.rooms[0].id, 'lab'],
    unavailable: times,
    blockId: 'block',
  });
  return school;
}

test('export gives back what was imported, in its order', async () => {
  const { admin, params } = await make.emptySchool();
  const body = schoolWithEveryField();
  expect(await admin.call(importSchoolFile, { params, body })).toEqual({
    subjects: 3,
    rooms: 2,
    classes: 3,
    teachers: 3,
    requirements: 7,
    templates: 1,
    periods: 32,
  });
  expect(await admin.call(exportSchoolFile, { params })).toStrictEqual(body);
});

test('the school keeps the name that its organisation gave it', async () => {
  const { admin, params } = await make.emptySchool({ name: 'Dale School' });
  await admin.call(importSchoolFile, { params, body: smallSchool() });
  expect((await admin.call(exportSchoolFile, { params })).name).toBe(
    'Dale School',
  );
});

test('a fault in the last row is named, and nothing is saved', async () => {
  const { admin, params } = await make.emptySchool();
  const before = await admin.call(exportSchoolFile, { params });
  const body = smallSchool();
  body.requirements[5].teacherId = 'gone';
  const response = await admin.send(importSchoolFile, { params, body });
  expect(response.statusCode).toBe(422);
  expect(response.json()).toEqual({
    reason: expect.stringContaining('9b-science'),
    fields: { 'requirements.5.teacherId': expect.any(String) },
  });
  expect(await admin.call(exportSchoolFile, { params })).toEqual(before);
});

test.each(['IST', 'BST'])(
  'a zone such as %s, in which the server could not tell the date, is refused',
  async timezone => {
    const { admin, params } = await make.emptySchool();
    const body = { ...smallSchool(), timezone };
    const response = await admin.send(importSchoolFile, { params, body });
    expect(response.json().fields).toHaveProperty('timezone');
  },
);

test('of two imports at once, one is saved whole and the other refused', async () => {
  const { admin, params } = await make.emptySchool();
  const files = [smallSchool(), schoolWithEveryField()];
  const answers = await Promise.all(
    files.map(body => admin.send(importSchoolFile, { params, body })),
  );
  const statuses = answers.map(answer => answer.statusCode);
  expect(statuses.toSorted()).toEqual([200, 409]);
  expect(await admin.call(exportSchoolFile, { params })).toEqual(
    files[statuses.indexOf(200)],
  );
});
