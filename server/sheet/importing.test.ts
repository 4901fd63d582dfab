import { exportSchoolFile } from '@chalkweek/contract/api/schoolFile';
import { importSheet, previewSheet } from '@chalkweek/contract/api/sheet';
import { parseSchoolFile } from '@chalkweek/contract/schoolFile';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { smallSchool } from '../test/smallSchool';
import { serverForSuite } from '../test/suite';
import { planImport } from './plan/planImport';
import { readSheet } from './read/readSheet';

const { make } = await serverForSuite();

const bytesOf = lines =>
  Buffer.from(
    [
      'Class,Subject,Periods,Teacher,E-mail,Max per day,Doubles,Rooms',
      ...lines,
    ].join('\n'),
  );

function withSheet({ admin, params }, ...lines) {
  const file = bytesOf(lines).toString('base64');
  return {
    preview: () => admin.call(previewSheet, { params, body: { file } }),
    save: setupRevision =>
      admin.send(importSheet, { params, body: { file, setupRevision } }),
    stored: () => admin.call(exportSchoolFile, { params }),
  };
}

test('a sheet fills an empty school, and a second time changes nothing', async () => {
  const { preview, save, stored } = withSheet(
    await make.emptySchool(),
    '9A,Science,4,Chen Wei,Chen@Example.org,,1,Lab 1; Lab 2',
    '9b,science,27,chen wei,,,,lab 2',
    '９B.,Art,2',
  );
  expect(await preview()).toMatchObject({
    problemCount: 0,
    newNames: {
      classes: ['9A', '9b'],
      subjects: ['Science', 'Art'],
      teachers: ['Chen Wei'],
      rooms: ['Lab 1', 'Lab 2'],
    },
    added: [
      {
        row: 2,
        class: '9A',
        teacher: 'Chen Wei',
        maxPerDay: 2,
        rooms: ['Lab 1', 'Lab 2'],
      },
      { row: 3 },
      { row: 4 },
    ],
  });
  expect((await stored()).classes).toEqual([]);

  expect((await save()).statusCode).toBe(200);
  const school = await stored();
  expect(school.teachers).toMatchObject([
    {
      email: 'chen@example.org',
      maxPeriodsPerWeek: 31,
      subjectIds: [school.subjects[0].id],
    },
  ]);
  expect(school.requirements).toMatchObject([
    { maxPerDay: 2, allowDouble: true, doublesPerWeek: 1 },
    { maxPerDay: 6, roomIds: [school.rooms[1].id] },
    { maxPerDay: 1 },
  ]);

  const again = await preview();
  expect(again).toMatchObject({ added: [], changed: [], unchangedCount: 3 });
  await save();
  expect(await stored()).toEqual(school);
  expect((await preview()).setupRevision).toBe(again.setupRevision);
});

test('a row changes only what it fills in, and other requirements stay', async () => {
  const setup = smallSchool();
  setup.requirements[2].fixedSlots = [{ weekday: 1, slotIndex: 0 }];
  const { preview, save, stored } = withSheet(
    await make.school({ setup }),
    '9A,Science,6,Ben Larsen,ben@example.org',
  );
  expect((await preview()).changed).toEqual([
    { row: 2, name: 'Ben Larsen', details: ['E-mail: ben@example.org'] },
    {
      row: 2,
      name: '9A Science',
      details: [
        'Teacher: Chen Wei → Ben Larsen',
        'Periods a week: 5 → 6',
        'Maximum periods a day: 1 → 2',
      ],
    },
  ]);
  await save();
  Object.assign(setup.requirements[2], {
    teacherId: 't2',
    periodsPerWeek: 6,
    maxPerDay: 2,
  });
  Object.assign(setup.teachers[1], {
    email: 'ben@example.org',
    subjectIds: ['english', 'science'],
  });
  expect(await stored()).toEqual(setup);
});

test('a second teacher of a subject is added beside the first, and a repeated row is pointed out', async () => {
  const { preview } = withSheet(
    await make.school(),
    '9A,English,1,Chen Wei',
    '9A,English,4,Ben Larsen',
    '9A,English,1,Chen Wei',
  );
  expect(await preview()).toMatchObject({
    added: [{ row: 2 }, { row: 4 }],
    changed: [{ row: 3, details: ['Periods a week: 5 → 4'] }],
    repeatedRows: [4],
  });
});

test('rows that contradict the school are named, and nothing is saved', async () => {
  const setup = smallSchool();
  setup.teachers[1].email = 'ben@example.org';
  setup.teachers.push({ id: 'twin', name: 'Chen Wei', maxPeriodsPerWeek: 5 });
  setup.requirements[0].blockId = setup.requirements[4].blockId = 'together';
  const { preview, save, stored } = withSheet(
    await make.school({ setup }),
    '9C,Art,2',
    '9A,Mathematics,4',
    '9A,Art,2,Chen Wei',
    '9B,Art,2,Ben Larsen,other@example.org',
    '9A,Music,2,Ada Okafor,ben@example.org',
    '9B,Music,2,,new@example.org',
    '9A,Drama,3,,,,2',
    '9B,Drama,2,,,1,1',
  );
  const { problems } = await preview();
  expect(
    problems.map(({ row, column, message }) => `${row} ${column} ${message}`),
  ).toEqual(
    [
      /^3 C .*9B English.*run together/,
      /^4 D .*more than one “Chen Wei”/,
      /^5 E .*already has the address ben@/,
      /^6 E .*belongs to Ben Larsen/,
      /^7 E .*name too/,
      /^8 G .*2 doubles need/,
      /^9 F .*at least 2 periods a day/,
    ].map(pattern => expect.stringMatching(pattern)),
  );
  const response = await save();
  expect(response.statusCode).toBe(422);
  expect(response.json().reason).toMatch(/^Row 3, column C \(Periods\): /);
  expect(await stored()).toEqual(setup);
});

test('an import is refused if the set-up has changed since its preview', async () => {
  const school = await make.school();
  const { preview, save, stored } = withSheet(school, '9A,Art,2');
  const { setupRevision } = await preview();
  await withSheet(school, '9A,Art,3').save();
  expect((await save(setupRevision)).statusCode).toBe(409);
  expect((await stored()).requirements.at(-1).periodsPerWeek).toBe(3);
});

test('the same file sent twice at once is saved once', async () => {
  const { save, stored } = withSheet(await make.emptySchool(), '9A,Art,2');
  await Promise.all([save(), save()]);
  expect((await stored()).requirements).toHaveLength(1);
});

test('any sheet without problems leaves a sound school that it then matches', async () => {
  const oneOf = fc.constantFrom;
  const line = fc
    .tuple(
      oneOf('9A', '9a', '9C'),
      oneOf('Science', 'Art'),
      oneOf(2, 5, 7),
      oneOf('', 'Chen Wei', 'New'),
      oneOf(''),
      oneOf('', 2, 3),
      oneOf('', 0, 1, 'yes', 'no'),
      oneOf('', 'Laboratory', 'Hall;Laboratory'),
    )
    .map(cells => cells.join());
  const sheets = fc.array(
    fc.array(line, { minLength: 1, maxLength: 30, size: 'max' }),
    { minLength: 1, maxLength: 3 },
  );
  await fc.assert(
    fc.asyncProperty(sheets, async files => {
      const school = smallSchool();
      for (const lines of files) {
        expect(
          planImport(school, await readSheet(bytesOf(lines))).problems,
        ).toEqual([]);
        expect(parseSchoolFile(school).ok).toBe(true);
        const once = structuredClone(school);
        planImport(school, await readSheet(bytesOf(lines.toReversed())));
        expect(school).toEqual(once);
      }
    }),
    { seed: 1, numRuns: 60 },
  );
});
