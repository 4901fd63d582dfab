import Papa from 'papaparse';
import { sampleVersion } from '../test/sampleVersion';
import { csvOf } from './csv';
import { htmlOf } from './html';
import { weeksOf } from './pages';

function pagesOf(version, view) {
  const { owners, pageOf } = weeksOf(version, view);
  return owners.filter(({ hasLessons }) => hasLessons).map(pageOf);
}

function withTeacherNamed(name) {
  const version = sampleVersion();
  version.school.teachers[0].name = name;
  return version;
}

test("a class's page has its combination's lessons, each day's times and the breaks' names", () => {
  const pages = pagesOf(sampleVersion(), 'class');
  expect(pages.map(({ title }) => title)).toEqual(['8A', '10A']);
  const [first, lunch, last] = pages[0].rows;
  expect(first.cells[0].lessons).toMatchObject([
    { subject: 'History', details: 'Ben' },
    { subject: 'Science', details: 'Cleo · Lab' },
  ]);
  expect(lunch.cells.map(({ caption }) => caption)).toEqual([
    'Lunch',
    undefined,
  ]);
  expect(last.period).toEqual({ label: 'P3', times: '09:30–10:15' });
  expect(last.cells[1]).toMatchObject({
    caption: 'P2 · 08:45–09:30',
    lessons: [{ subject: 'Maths' }],
  });
});

test("a room's page names the class and the teacher", () => {
  const [lab, ...others] = pagesOf(sampleVersion(), 'room');
  expect(others).toEqual([]);
  expect(lab.rows[0].cells[0].lessons).toMatchObject([
    { details: 'Options · Cleo' },
  ]);
});

test('every name stays text on paper, and a draft says that it is one', () => {
  const version = sampleVersion();
  const { school } = version;
  for (const row of [
    school,
    school.subjects,
    school.classes,
    school.teachers,
    school.rooms,
  ].flat()) {
    row.name = '<i>R&D';
  }
  for (const slot of school.templates.flatMap(({ slots }) => slots)) {
    slot.label = '<i>';
  }
  const html = htmlOf(version, pagesOf(version, 'teacher'));
  expect(html).not.toContain('<i>');
  expect(html).toContain('&lt;i&gt;R&amp;D timetable, version 1 · Draft');
});

test('the CSV lists lessons in the order of the week, marked as UTF-8', () => {
  const csv = csvOf(withTeacherNamed('Ada "Дж", Jr'));
  expect(csv[0]).toBe('\ufeff');
  expect(Papa.parse(csv).data.map(row => row.join('|'))).toEqual([
    'Day|Period|Start|End|Class|Subject|Teacher|Room|Linked classes',
    'Monday|P1|08:00|08:45|Options|History|Ben||8A, 10A',
    'Monday|P1|08:00|08:45|Options|Science|Cleo|Lab|8A, 10A',
    'Tuesday|P2|08:45|09:30|8A|Maths|Ada "Дж", Jr||',
  ]);
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '=1\n+1'])(
  'a name such as %j stays text in a spreadsheet',
  name => {
    expect(Papa.parse(csvOf(withTeacherNamed(name))).data[3][6]).toBe(
      `'${name}`,
    );
  },
);

test('a draft whose set-up has gone from under it still prints and exports', () => {
  const version = sampleVersion();
  Object.assign(version.school, { requirements: [], rooms: [], weekDays: [1] });
  expect(Papa.parse(csvOf(version)).data).toHaveLength(4);
  expect(htmlOf(version, pagesOf(version, 'teacher'))).not.toContain(
    'undefined',
  );
});
