import { changeSubstitution } from '@chalkweek/contract/api/cover';
import { getSchedule } from '@chalkweek/contract/api/schedule';
import { onlineManager } from '@tanstack/react-query';
import { fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { App } from '../../../App';
import { fixedMemberships } from '../../../dev/app/fixedMemberships';
import { POLL_MS } from '../../api/client/queryClient';
import { wait } from '../../test/render';
import { renderApp } from '../../test/renderApp';
import { teacherApi } from './test/teacherApi';

beforeEach(() => jest.setSystemTime(new Date('2030-01-07T07:30:00Z')));

test("a cold start with no network on the next day shows that day's lessons, and blocks edits", async () => {
  await renderApp({ api: teacherApi(), roles: ['teacher'] });
  expect(
    await screen.findByText('Asked to cover for Ben Larsen'),
  ).toBeOnTheScreen();
  await wait(1_000);
  await screen.unmountAsync();

  jest.setSystemTime(new Date('2030-01-08T00:10:00Z'));
  onlineManager.setOnline(false);
  const api = await renderApp({ api: teacherApi(), roles: ['teacher'] });
  expect(await screen.findByText('Science')).toBeOnTheScreen();
  expect(screen.getByText(/^Last synced \d Jan 2030/)).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('tab', { name: 'Substitutions' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Accept' }));
  expect(await screen.findByText(/Changes can be made once/)).toBeOnTheScreen();
  expect([getSchedule, changeSubstitution].flatMap(api.callsTo)).toEqual([]);
});

test('a poll is one request, and redraws nothing if it finds nothing new', async () => {
  const api = teacherApi();
  const onRender = jest.fn();
  await renderAsync(
    <Profiler id="app" onRender={onRender}>
      <App api={api} memberships={fixedMemberships('teacher')} />
    </Profiler>,
  );
  await screen.findByText('Mathematics');
  await wait(POLL_MS);

  const call = jest.spyOn(api, 'call');
  onRender.mockClear();
  await wait(2 * POLL_MS);
  expect(call.mock.calls.map(([endpoint]) => endpoint)).toEqual([
    getSchedule,
    getSchedule,
  ]);
  expect(onRender).not.toHaveBeenCalled();
});
