import { installFieldErrors } from '@chalkweek/contract/fieldErrors';
import { expect, test } from 'vitest';
import { firstProblems } from './problems';
import { readSheet } from './read/readSheet';
import { csvOf, workbookOf } from './test/files';

installFieldErrors();

const HEADINGS = [
  'Class',
  'Subject',
  'Periods per week',
  'Teacher',
  'E-mail',
  'Maximum per day',
  'Doubles',
  'Rooms',
];
const BODY = [
  ['9A', 'Français', 4, 'Müller, "Jo"', 'jo@example.org', 2, 1, 'Lab 1; Lab 2'],
  ['9A', '数学', 5, 'أحمد', '', '', 'yes', ''],
];
const CLEAN = [HEADINGS, ...BODY];
const VALUES = [
  {
    class: '9A',
    subject: 'Français',
    periodsPerWeek: 4,
    teacher: 'Müller, "Jo"',
    email: 'jo@example.org',
    maxPerDay: 2,
    doubles: 1,
    rooms: 'Lab 1; Lab 2',
  },
  {
    class: '9A',
    subject: '数学',
    periodsPerWeek: 5,
    teacher: 'أحمد',
    doubles: true,
  },
];

const read = file => readSheet(Buffer.from(file));
const everyCell = change => CLEAN.map(cells => cells.map(change));
const numbersAs = ending =>
  everyCell(cell => (typeof cell === 'number' ? cell + ending : cell));
const TITLED = [['Curriculum; by class, subject'], [], ...CLEAN];

test.each(
  Object.entries({
    'no quirk': csvOf(CLEAN),
    semicolons: csvOf(CLEAN, ';'),
    tabs: csvOf(CLEAN, '\t'),
    'a byte-order mark': `\uFEFF${csvOf(CLEAN)}`,
    'Windows line ends': csvOf(CLEAN, ',', '\r\n'),
    'other headings': csvOf([
      [
        'CLASS',
        'subject',
        'periods_per_week',
        'Teacher name',
        'Email',
        'Max/day',
        'Double periods',
        'Room',
      ],
      ...BODY,
    ]),
    'another order': csvOf(CLEAN.map(cells => cells.toReversed())),
    'extra columns': csvOf(CLEAN.map(cells => ['', 'Note', ...cells, 'x'])),
    'stray spaces': csvOf(everyCell(cell => ` ${cell}\u00A0`)),
    'spaces round quotes': csvOf(CLEAN, ' , '),
    'empty rows': csvOf([HEADINGS, [], BODY[0], ['', ' ', ''], BODY[1], []]),
    'repeated headings': csvOf([HEADINGS, BODY[0], HEADINGS, BODY[1]]),
    'a title': csvOf(TITLED, ';'),
    '4.0 for 4': csvOf(numbersAs('.0')),
    '4,0 for 4': csvOf(numbersAs(',0'), ';'),
    '4E+00 for 4': csvOf(numbersAs('E+00')),
    'a total': csvOf([...CLEAN, ['Total', '', 9]]),
    'split accents': csvOf(CLEAN).normalize('NFD'),
    'XLSX numbers': workbookOf({ rows: CLEAN }),
    'XLSX numbers as text': workbookOf({ rows: numbersAs(',0') }),
    'XLSX notes and a title': workbookOf(
      { rows: [['Notes']] },
      { rows: TITLED },
    ),
    'XLSX merged cells': workbookOf(
      { rows: [['Notes']] },
      { rows: [HEADINGS, BODY[0], BODY[1].with(0, '')], merged: ['A2:A3'] },
    ),
    'XLSX formatting far below': workbookOf({
      rows: CLEAN,
      moreRows: '<row r="900000"><c r="Z900000" s="1"/></row>',
    }),
  }),
)('a file with %s gives the same values', async (_, file) => {
  const { rows, problems } = await read(file);
  expect(problems).toEqual([]);
  expect(rows).toEqual(
    VALUES.map(values => ({ ...values, row: expect.any(Number) })),
  );
});

const bomb = workbookOf({ rows: CLEAN, moreRows: ' '.repeat(25 * 2 ** 20) });

function understated(zip) {
  const copy = Buffer.from(zip);
  const sizeOfLastEntry = copy.lastIndexOf('PK\x01\x02') + 24;
  copy.writeUInt32LE(1000, sizeOfLastEntry);
  return copy;
}

test.each([
  [
    'Windows-1252',
    Buffer.from(csvOf(CLEAN.slice(0, 2)), 'latin1'),
    'CSV UTF-8',
  ],
  ['UTF-16', Buffer.from(csvOf([HEADINGS]), 'utf16le'), 'CSV UTF-8'],
  ['nothing', '', 'No row names the columns'],
  ['headings alone', csvOf([HEADINGS]), 'no rows under'],
  [
    'a missing column',
    'Title\nClass;Subject\n9A;Art',
    'row 2 lack the column Periods per week',
  ],
  [
    'a doubled column',
    'Class,Subject,Periods,Lessons\n9A,Art,1,2',
    'C (Periods) and D (Lessons)',
  ],
  [
    'an open quote',
    'Class,Subject,Periods\n9A,Art,1\n9B,"Art,2\n9C,Art,2',
    'in row 3',
  ],
  [
    'too many rows',
    `Class,Subject,Periods${'\n9A,Art,1'.repeat(20_001)}`,
    'at most 20000',
  ],
  ['too many bytes', ' '.repeat(6 * 2 ** 20), '5 MB'],
  [
    'two curricula',
    workbookOf({ rows: CLEAN }, { rows: CLEAN }),
    'Sheet1 and Sheet2',
  ],
  ['half a workbook', workbookOf({ rows: CLEAN }).subarray(0, 400), 'damaged'],
  ['a huge content', bomb, 'once it is unpacked'],
  ['a huge content that it understates', understated(bomb), 'damaged'],
  [
    'one far cell',
    workbookOf({
      rows: CLEAN,
      moreRows: '<row r="40000"><c r="XFD40000"><v>1</v></c></row>',
    }),
    'very far',
  ],
])('a file with %s is refused with the cause', async (_, file, cause) => {
  await expect(read(file)).rejects.toMatchObject({
    statusCode: 422,
    message: expect.stringContaining(cause),
  });
});

async function problemsIn(file) {
  const { header, problems } = await read(file);
  return firstProblems(header, problems).map(
    ({ row, column, message }) => `${row} ${column}: ${message}`,
  );
}

test('each problem is named by its row and column', async () => {
  const lines = [
    'Title',
    '',
    'Class,Subject,Periods,Email,Doubles',
    '9A,,2.5',
    '',
    '9A,Art,0,nobody,often',
    '9A,Art\uFFFD,1.000',
    '9A,Art,2,,1,0',
  ];
  expect(await problemsIn(lines.join('\n'))).toEqual([
    '4 B (Subject): This is required.',
    '4 C (Periods): “2.5” is not a whole number.',
    '6 C (Periods): Must be at least 1.',
    '6 D (Email): Enter an e-mail address, such as name@school.org.',
    '6 E (Doubles): “often” is not a number of doubles, “yes” or “no”.',
    expect.stringMatching(/^7 B \(Subject\): Some letters/),
    '7 C (Periods): “1.000” is not a whole number.',
    expect.stringMatching(/^8 F: “0” is beyond the last heading/),
  ]);
});

test('a name turned into a date and a failed formula are problems, not values', async () => {
  const row = [
    { type: 'd', text: '2027-01-09' },
    'Art',
    2,
    { type: 'e', text: '#N/A' },
  ];
  expect(await problemsIn(workbookOf({ rows: [HEADINGS, row] }))).toEqual([
    expect.stringMatching(/^2 A \(Class\): .* into a date/),
    '2 D (Teacher): The formula here gives #N/A.',
  ]);
});
