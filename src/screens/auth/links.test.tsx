import {
  readLink,
  redeemLink,
  requestPasswordReset,
  setPassword,
} from '@chalkweek/contract/api/auth';
import { screen, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createMemoryApi, USER } from '../../../dev/app/memoryApi';
import { serverUrl } from '../../api/client/serverUrl';
import { wait } from '../../test/render';
import { renderApp } from '../../test/renderApp';

const button = name => screen.findByRole('button', { name });
const press = async name => userEvent.press(await button(name));

function apiWithLink(use, invite) {
  const api = createMemoryApi({ signedIn: false });
  api.answer(readLink, () => ({ ...USER, use, invite }));
  for (const endpoint of [redeemLink, setPassword]) {
    api.answer(endpoint, () => ({ sessionToken: '', user: USER }));
  }
  return api;
}

test("the server's own link opens in the app, and is used only by a press", async () => {
  Linking.getInitialURL.mockResolvedValueOnce(
    `${serverUrl()}/magic-link?token=abc`,
  );
  const api = await renderApp({
    api: apiWithLink('sign-in'),
    roles: ['teacher'],
  });
  await button('Continue');
  expect(api.callsTo(redeemLink)).toEqual([]);
  await press('Continue');
  await button('Open menu');
  expect(api.callsTo(redeemLink)).toEqual([
    { body: { token: 'abc', client: 'phone' } },
  ]);
});

test('an invite asks for a long enough password, and leads on to the role picker', async () => {
  const api = apiWithLink('create-account', {
    place: 'Hill School',
    role: 'teacher',
  });
  await renderApp({
    api,
    roles: ['teacher', 'school_admin'],
    path: '/set-password?token=abc',
  });
  const password = await screen.findByLabelText('New password');
  await userEvent.paste(password, 'short');
  await press('Set password');
  expect(screen.getByText('Use at least 10 characters.')).toBeOnTheScreen();
  await userEvent.paste(password, 'three unrelated words');
  await press('Set password');
  await button(/School admin/);
  expect(api.callsTo(setPassword)).toMatchObject([
    { body: { token: 'abc', displayName: USER.displayName } },
  ]);
});

test('a link that could not be checked offers Retry, and a spent one a new link', async () => {
  const api = apiWithLink('reset');
  api.timeOut(readLink);
  api.answer(requestPasswordReset, () => {});
  await renderApp({ api, path: '/set-password?token=abc' });
  await screen.findByText('Checking your link');
  await wait(15_000);
  api.refuse(readLink, 410);
  await press('Retry');
  await press('Get a new link');
  await userEvent.paste(await screen.findByLabelText('E-mail'), USER.email);
  await press('Send link');
  expect(await screen.findByText(/a link is on its way/)).toBeOnTheScreen();
});
