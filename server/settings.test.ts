import { expect, test } from 'vitest';
import { readSettings } from './settings';

const required = {
  DATABASE_URL: 'postgres://localhost/chalkweek',
  PUBLIC_URL: 'https://timetable.example.org/',
  SMTP_URL: 'smtp://localhost',
  MAIL_FROM: 'timetable@example.org',
};

test('a setting left empty, as in a file of settings, takes its default', () => {
  expect(readSettings({ ...required, PORT: '', APPLE_TEAM_ID: '' })).toEqual(
    readSettings(required),
  );
});

test('a wrong setting is named, and its value is not repeated', () => {
  expect(() =>
    readSettings({ ...required, SMTP_URL: 'me:secret@mail' }),
  ).toThrow(/^SMTP_URL: Set it to an address like (?!.*secret)/);
});
