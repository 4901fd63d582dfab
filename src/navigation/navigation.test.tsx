import { login } from '@chalkweek/contract/api/auth';
import { ROLES } from '@chalkweek/contract/endpoint';
import { act, screen, userEvent } from '@testing-library/react-native';
import { createMemoryApi } from '../../dev/app/memoryApi';
import { renderApp } from '../test/renderApp';
import { navigationRef, openScreen } from './navigationRef';

const button = name => screen.findByRole('button', { name });

test('a link opens its screen after signing in and picking a role', async () => {
  const api = createMemoryApi({ signedIn: false });
  await renderApp({ api, roles: ROLES, path: '/rooms?edit=lab' });
  await userEvent.paste(
    await screen.findByLabelText('E-mail'),
    ' Sam@Example.org',
  );
  await userEvent.paste(screen.getByLabelText('Password'), 'secret');
  await userEvent.press(await button('Sign in'));
  await userEvent.press(await button(/School admin/));
  expect(api.callsTo(login)).toEqual([
    { body: { email: 'sam@example.org', password: 'secret', client: 'phone' } },
  ]);
  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'Rooms',
    params: { edit: 'lab' },
  });
});

test('a screen asked for before the app is ready opens when it is', async () => {
  openScreen('MyLeave');
  await renderApp({ roles: ['teacher'] });
  await button('Open menu');
  expect(navigationRef.getCurrentRoute().name).toBe('MyLeave');
});

test("a teacher is denied an admin's screen", async () => {
  await renderApp({ roles: ['teacher'], path: '/teachers' });
  expect(await screen.findByText('Access denied')).toBeOnTheScreen();
});

test('a lost session returns the user to Sign In', async () => {
  const api = await renderApp();
  await button('Open menu');
  await act(async () => api.loseSession());
  expect(await screen.findByText(/Your sign-in has ended/)).toBeOnTheScreen();
});
