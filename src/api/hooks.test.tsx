import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { act, screen, userEvent } from '@testing-library/react-native';
import { fixedId } from '../../dev/app/fixedMemberships';
import { createMemoryApi, USER } from '../../dev/app/memoryApi';
import { Button } from '../components/Button';
import { Screen } from '../components/screen/Screen';
import { Loaded } from '../components/states/Loaded';
import { Text } from '../components/Text';
import { ScreenInfoContext } from '../navigation/screenInfo';
import { useSession } from '../session/useSession';
import { renderPart, wait } from '../test/render';
import { ApiError } from './errors';
import { useApiMutation } from './useApiMutation';
import { useApiQuery } from './useApiQuery';

const read = { method: 'GET', path: '/note' };
const write = { method: 'PUT', path: '/note' };
let api, draws;

function Note({ offline }) {
  const query = useApiQuery(read, {}, { offline });
  const { run } = useApiMutation(write);
  draws++;
  return (
    <Screen title="Note">
      <Loaded query={query}>{({ text }) => <Text>{text}</Text>}</Loaded>
      <Button label="Save" onPress={() => run({ body: 'Music' })} />
      <Button label="Leave" onPress={useSession().signOut} />
    </Screen>
  );
}

beforeEach(() => {
  let text = 'Maths';
  draws = 0;
  api = createMemoryApi();
  api.answer(read, () => ({ text }));
  api.answer(write, ({ body }) => (text = body));
});

const press = name => userEvent.press(screen.getByRole('button', { name }));
const stored = async () =>
  JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

async function visit(part) {
  await renderPart(part, { api });
  await screen.findByText('Maths');
  await wait(3_000);
}

async function restartOffline(part) {
  await screen.unmountAsync();
  onlineManager.setOnline(false);
  api.resumeSession = () => Promise.reject(new ApiError('unreachable'));
  api.refuse(read, 'unreachable');
  await renderPart(part, { api });
}

test('a slow read shows that it is loading', async () => {
  api.slow(read, 3_000);
  await renderPart(<Note />, { api });
  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  expect(await screen.findByText('Maths')).toBeVisible();
});

test('a read that times out offers Retry', async () => {
  api.timeOut(read);
  await renderPart(<Note />, { api });
  await wait(15_000);
  expect(await screen.findByText(/took too long/)).toBeVisible();
  api.recover(read);
  await press('Retry');
  expect(await screen.findByText('Maths')).toBeVisible();
});

test('a failed poll keeps the data under a warning, and a refused one hides it', async () => {
  await visit(<Note />);
  api.refuse(read, 500);
  await wait(15_000);
  expect(screen.getByText('This could not be refreshed')).toBeVisible();
  expect(screen.getByText('Maths')).toBeVisible();
  api.refuse(read, 403);
  await wait(15_000);
  expect(screen.getByText('Access denied')).toBeVisible();
  expect(screen.queryByText('Maths')).toBeNull();
});

test('polls that find nothing new redraw nothing', async () => {
  await visit(<Note />);
  draws = 0;
  await wait(30_000);
  expect(api.callsTo(read)).toHaveLength(3);
  expect(draws).toBe(0);
});

test('a screen out of view does not poll', async () => {
  await renderPart(
    <ScreenInfoContext value={{ inView: false }}>
      <Note />
    </ScreenInfoContext>,
    { api },
  );
  await wait(30_000);
  expect(api.callsTo(read)).toEqual([]);
});

test('an edit is blocked offline, is not sent later, and shows at once when online', async () => {
  await visit(<Note />);
  await act(async () => onlineManager.setOnline(false));
  await press('Save');
  expect(await screen.findByText(/Changes can be made once/)).toBeVisible();
  await act(async () => onlineManager.setOnline(true));
  await wait(1_000);
  expect(api.callsTo(write)).toEqual([]);
  await press('Save');
  expect(await screen.findByText('Music')).toBeVisible();
});

test('a cold start with no network shows a kept read, and when it was synced', async () => {
  jest.setSystemTime(new Date(2027, 0, 4, 7, 30));
  await visit(<Note offline />);
  jest.setSystemTime(new Date(2027, 1, 20));
  await restartOffline(<Note offline />);
  expect(await screen.findByText('Maths')).toBeVisible();
  expect(
    await screen.findByText('Last synced 4 Jan 2027, 07:30.'),
  ).toBeVisible();
});

test('a read that did not opt in is not kept', async () => {
  await visit(<Note />);
  await restartOffline(<Note />);
  expect(await screen.findByText('Not on this device')).toBeVisible();
});

test('signing out clears the device', async () => {
  await visit(<Note offline />);
  expect(await stored()).toContain('Maths');
  await press('Leave');
  await wait(1_000);
  expect(await stored()).not.toMatch(/Maths|sam@/);
});

test("the next user gets none of the last one's reads", async () => {
  await visit(<Note offline />);
  await screen.unmountAsync();
  await renderPart(<Note offline />, {
    api: createMemoryApi({ user: { ...USER, id: fixedId(99) } }),
  });
  await wait(1_000);
  expect(screen.queryByText('Maths')).toBeNull();
  expect(await stored()).not.toContain('Maths');
});
