import {
  dropPushToken,
  markRead,
  savePushToken,
} from '@chalkweek/contract/api/notifications';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { fixedId, SCHOOL_ID } from '../../dev/app/fixedMemberships';
import { DUTY, teacherApi } from '../screens/teacher/test/teacherApi';
import { wait } from '../test/render';
import { renderApp } from '../test/renderApp';

const pushThatIs = permission => ({
  requestPermission: async () => permission === 'allowed',
  getToken: async () => 'device-token',
  onMessage: jest.fn(() => () => {}),
  onOpen: jest.fn(() => () => {}),
});

const openProfile = push =>
  renderApp({ api: teacherApi(), roles: ['teacher'], path: '/profile', push });

test('the token goes to the server until the toggle is off, which a restart remembers', async () => {
  const api = await openProfile(pushThatIs('allowed'));
  const toggle = await screen.findByLabelText('Push notifications');
  expect(api.callsTo(savePushToken)).toEqual([
    { body: { token: 'device-token' } },
  ]);
  fireEvent(toggle, 'valueChange', false);
  await wait();
  expect(api.callsTo(dropPushToken)).toHaveLength(1);

  await screen.unmountAsync();
  const restarted = await openProfile(pushThatIs('allowed'));
  expect(restarted.callsTo(savePushToken)).toEqual([]);
});

test('Profile says so where a build has no push service', async () => {
  await openProfile(undefined);
  expect(await screen.findByText(/has no push service/)).toBeOnTheScreen();
});

test('Profile shows a hint where permission is refused', async () => {
  const api = await openProfile(pushThatIs('refused'));
  expect(await screen.findByText(/blocked on this device/)).toBeOnTheScreen();
  expect(api.callsTo(savePushToken)).toEqual([]);
});

test('a tapped message opens its item, in the role that it was sent to', async () => {
  const push = pushThatIs('allowed');
  const api = await renderApp({
    api: teacherApi(),
    roles: ['school_admin', 'teacher'],
    push,
  });
  fireEvent.press(await screen.findByRole('button', { name: /School admin/ }));
  await wait();

  const id = fixedId(40);
  const data = {
    id,
    schoolId: SCHOOL_ID,
    role: 'teacher',
    type: 'substitution',
    refId: DUTY.id,
  };
  const [tap] = push.onOpen.mock.lastCall;
  await act(async () => tap({ title: '', body: '', data }));
  expect(
    await screen.findByRole('button', { name: 'Accept' }),
  ).toBeOnTheScreen();
  expect(api.callsTo(markRead)).toEqual([{ body: { ids: [id] } }]);
});
