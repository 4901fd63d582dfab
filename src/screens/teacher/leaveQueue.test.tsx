import { requestLeave } from '@chalkweek/contract/api/leave';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { fixedId } from '../../../dev/app/fixedMemberships';
import { USER } from '../../../dev/app/memoryApi';
import { POLL_MS } from '../../api/client/queryClient';
import { wait } from '../../test/render';
import { renderApp } from '../../test/renderApp';
import firstReleaseQueue from './test/leaveQueue.v1.json';
import { teacherApi } from './test/teacherApi';

beforeEach(() => jest.setSystemTime(new Date('2030-01-07T07:30:00Z')));

function openMyLeave(api = teacherApi()) {
  api.answer(requestLeave, () => ({}));
  return renderApp({ api, roles: ['teacher'], path: '/my-leave' });
}

async function sendRequest() {
  const [open] = await screen.findAllByRole('button', {
    name: 'Request leave',
  });
  fireEvent.press(open);
  fireEvent.press(await screen.findByRole('button', { name: 'Send request' }));
  await wait(500);
}

const storeFirstReleaseQueue = () =>
  AsyncStorage.setItem(
    `chalkweek.leaveQueue.v1.${USER.id}`,
    JSON.stringify(firstReleaseQueue),
  );

const sent = (api, field) =>
  api.callsTo(requestLeave).map(({ body }) => body[field]);

test('a request made offline waits through a restart, and goes on reconnecting', async () => {
  await openMyLeave();
  act(() => onlineManager.setOnline(false));
  await sendRequest();
  await screen.unmountAsync();

  const api = await openMyLeave();
  expect(await screen.findByText('Waiting to send')).toBeOnTheScreen();
  act(() => onlineManager.setOnline(true));
  await wait(3 * POLL_MS);
  expect(sent(api, 'startDate')).toEqual(['2030-01-07']);
  expect(screen.queryByText('Waiting to send')).toBeNull();
});

test('a request whose answer was lost is repeated under the same key', async () => {
  const api = await openMyLeave();
  api.refuse(requestLeave, 'timeout');
  await sendRequest();
  api.recover(requestLeave);
  await wait(3 * POLL_MS);
  const [key] = sent(api, 'requestKey');
  expect(key).toEqual(expect.any(String));
  expect(sent(api, 'requestKey')).toEqual([key, key]);
});

test("the first release's queue is sent whole and in order, and only by its own user", async () => {
  await storeFirstReleaseQueue();
  const other = await openMyLeave(
    teacherApi({ user: { ...USER, id: fixedId(4) } }),
  );
  await wait(POLL_MS);
  expect(sent(other, 'reason')).toEqual([]);
  expect(screen.queryByText(/Dentist/)).toBeNull();
  act(() => other.loseSession());
  await screen.unmountAsync();

  const own = await openMyLeave();
  await wait(POLL_MS);
  expect(
    own
      .callsTo(requestLeave)
      .map(({ params, body }) => ({ ...params, ...body })),
  ).toMatchObject(firstReleaseQueue);
});

test('the teacher is told why a queued request was refused, and it is not repeated', async () => {
  await storeFirstReleaseQueue();
  const api = teacherApi();
  api.refuse(requestLeave, 422, { reason: 'Those periods are gone.' });
  await openMyLeave(api);
  expect(
    await screen.findByText(/was not accepted. Those periods/),
  ).toBeOnTheScreen();
  await wait(3 * POLL_MS);
  expect(screen.getAllByText('Those periods are gone.')).toHaveLength(2);
  expect(api.callsTo(requestLeave)).toHaveLength(2);
});

test('a refusal while online stays in the form', async () => {
  const api = await openMyLeave();
  api.refuse(requestLeave, 422, { reason: 'Check the year.' });
  await sendRequest();
  expect(screen.getByText('Check the year.')).toBeOnTheScreen();
  expect(screen.queryByText(/Waiting to send|Not accepted/)).toBeNull();
});
