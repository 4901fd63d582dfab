import {
  assignSubstitute,
  getCoverDay,
  suggestSubstitutes,
} from '@chalkweek/contract/api/cover';
import { listWorkloads } from '@chalkweek/contract/api/overview';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { createMemoryApi } from '../../../dev/app/memoryApi';
import { openScreen } from '../../navigation/navigationRef';
import { renderApp } from '../../test/renderApp';
import { DUTY } from '../teacher/test/teacherApi';

const { date, lessonId, lesson } = DUTY;

function mondayApi() {
  const api = createMemoryApi();
  api.answer(getCoverDay, () => ({
    date,
    today: date,
    closed: null,
    hasTimetable: true,
    absences: [
      {
        teacherId: 't2',
        teacherName: 'Ben Larsen',
        leave: [],
        lessons: [{ lessonId, lesson, substitution: null, declinedBy: [] }],
      },
    ],
  }));
  return api;
}

async function openSuggestions(candidates) {
  const api = mondayApi();
  api.answer(suggestSubstitutes, () => candidates);
  await renderApp({ api, path: '/cover?date=nonsense' });
  fireEvent.press(await screen.findByRole('button', { name: /^Suggest/ }));
  return api;
}

test('the screen says so if nobody is free', async () => {
  await openSuggestions([]);
  expect(await screen.findByText('Nobody is free')).toBeOnTheScreen();
});

test('a suggestion says why, and a refused assignment gives the reason', async () => {
  const api = await openSuggestions([
    {
      teacherId: 't3',
      name: 'Chen Wei',
      score: 75.2308,
      teachesSubject: true,
      periods: 18,
      maxPeriodsPerWeek: 26,
      coversThisWeek: 1,
    },
  ]);
  api.refuse(assignSubstitute, 409, { reason: 'That teacher is not free.' });
  fireEvent.press(
    await screen.findByText('18 of 26 periods · 1 cover this week'),
  );
  expect(
    await screen.findByText('That teacher is not free.'),
  ).toBeOnTheScreen();
  expect(screen.getByText('Teaches Art')).toBeOnTheScreen();
  expect(await screen.findByText('75.2')).toBeOnTheScreen();
});

test('in an app left open overnight, new leave starts on the new day', async () => {
  jest.setSystemTime(new Date(`${date}T17:00:00Z`));
  const api = mondayApi();
  api.answer(listWorkloads, () => ({ isPublished: true, teachers: [] }));
  await renderApp({ api, path: '/cover' });
  await screen.findByText('9A Art');

  api.slow(getCoverDay, 10_000);
  jest.setSystemTime(new Date('2030-01-08T07:30:00Z'));
  await act(async () => openScreen('Cover', { action: 'record' }));
  expect(
    await screen.findByLabelText('First day: Tue 8 Jan 2030'),
  ).toBeOnTheScreen();
});
