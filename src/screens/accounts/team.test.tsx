import {
  inviteMember,
  listMembers,
  listUninvitedTeachers,
} from '@chalkweek/contract/api/team';
import { screen, userEvent } from '@testing-library/react-native';
import { ActivityIndicator } from 'react-native';
import { createMemoryApi, USER } from '../../../dev/app/memoryApi';
import { wait } from '../../test/render';
import { renderApp } from '../../test/renderApp';

const press = async (name, role = 'button') =>
  userEvent.press(await screen.findByRole(role, { name }));

let api;
beforeEach(() => {
  api = createMemoryApi();
  api.answer(listMembers, () => [
    { ...USER, role: 'school_admin', teacherName: null, status: 'active' },
  ]);
  api.answer(listUninvitedTeachers, () => [
    { id: 't1', name: 'Ada Byron', email: 'ada@example.org', obstacle: null },
    { id: 't2', name: 'Ben Okri', email: null, obstacle: 'noAddress' },
  ]);
});

test('a slow call shows a spinner, gives up after 15 seconds, and offers Retry', async () => {
  api.timeOut(listMembers);
  await renderApp({ api, path: '/team' });
  await screen.findByRole('button', { name: 'Invite' });
  await wait(2_000);
  expect(screen.UNSAFE_getAllByType(ActivityIndicator)).toHaveLength(1);
  await wait(13_100);
  api.recover(listMembers);
  await press('Retry');
  expect(await screen.findByText(USER.email)).toBeOnTheScreen();
});

test('a refused call shows Access denied', async () => {
  api.refuse(listMembers, 403);
  await renderApp({ api, path: '/team' });
  expect(await screen.findByText('Access denied')).toBeOnTheScreen();
});

test("one teacher's address is never left in the invite of the next", async () => {
  api.refuse(inviteMember, 422, {
    reason: 'Taken',
    fields: { email: 'Taken' },
  });
  await renderApp({ api, path: '/team?action=invite' });
  await press(/^Teacher:/);
  await press(/Ada Byron/, 'radio');
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('ada@example.org');
  await press(/^Teacher:/);
  await press(/Ben Okri/, 'radio');
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('');

  await userEvent.paste(screen.getByLabelText('E-mail'), 'ben@example.org');
  await press('Send invite');
  expect(api.callsTo(inviteMember)).toMatchObject([
    { body: { role: 'teacher', teacherId: 't2', email: 'ben@example.org' } },
  ]);
  expect(await screen.findByText('Taken')).toBeOnTheScreen();
});
