import { getProfile } from '@chalkweek/contract/api/me';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { createHttpApi } from './httpApi';
import { readRefreshToken } from './refreshToken';

// Jest has no XMLHttpRequest, so axios goes through Node's own client.
jest.mock('axios', () => jest.requireActual('axios/dist/node/axios.cjs'));

const session = (serial, id = 'sam') => ({
  sessionToken: `s${serial}`,
  refreshToken: `r${serial}`,
  user: { id },
});
let server, requests, respond, api, lost;

beforeEach(async () => {
  jest.useRealTimers();
  requests = [];
  server = createServer(async (incoming, response) => {
    const request = {
      url: incoming.url,
      headers: incoming.headers,
      body: await text(incoming),
    };
    requests.push(request);
    const [status, body, headers] = await respond(request);
    response.writeHead(status, headers).end(JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  api = createHttpApi(`http://127.0.0.1:${server.address().port}`);
  api.onSessionLost((lost = jest.fn()));
  await api.startSession(session(1));
});

afterEach(() => server.close().closeAllConnections());

const expireFirstToken = renewal => {
  respond = ({ url, headers }) => {
    if (url === '/auth/refresh') {
      return renewal;
    }
    return headers.authorization === 'Bearer s2' ? [200, 'ok'] : [401];
  };
};
const sentTo = path => requests.filter(({ url }) => url === path);

test('calls that meet a 401 together share one refresh', async () => {
  expireFirstToken([200, session(2)]);
  const replies = await Promise.all(
    [1, 2, 3, 4].map(() => api.call(getProfile, {})),
  );
  expect(replies).toEqual(['ok', 'ok', 'ok', 'ok']);
  expect(sentTo('/auth/refresh')).toMatchObject([
    { body: '{"refreshToken":"r1"}' },
  ]);
  expect(await readRefreshToken()).toBe('r2');
});

test.each([
  ['is refused', [401], 1],
  ["gives another user's session", [200, session(2, 'kim')], 1],
  ['gives a token that is refused too', [200, session(3)], 2],
])('the session ends when the refresh %s', async (_, renewal, attempts) => {
  expireFirstToken(renewal);
  await expect(api.call(getProfile, {})).rejects.toMatchObject({ status: 401 });
  expect(lost).toHaveBeenCalledTimes(1);
  expect(sentTo('/me')).toHaveLength(attempts);
});

test('a server fault during a refresh signs nobody out', async () => {
  expireFirstToken([503]);
  await expect(api.call(getProfile, {})).rejects.toMatchObject({ status: 503 });
  expireFirstToken([200, session(2)]);
  expect(await api.call(getProfile, {})).toBe('ok');
  expect(lost).not.toHaveBeenCalled();
});

test('a call is never repeated as the next user', async () => {
  respond = () => api.startSession(session(2, 'kim')).then(() => [401]);
  await expect(api.call(getProfile, {})).rejects.toMatchObject({ status: 401 });
  expect(requests).toHaveLength(1);
  expect(lost).not.toHaveBeenCalled();
});

test('an unchanged read is a 304 that gives the same object', async () => {
  respond = ({ headers }) =>
    headers['if-none-match'] === '"a"'
      ? [304]
      : [200, { id: 'sam' }, { etag: '"a"' }];
  const first = await api.call(getProfile, {});
  expect(await api.call(getProfile, {})).toBe(first);
});

test('an id stays one part of the path, and a write with no body claims no type', async () => {
  respond = () => [204];
  const endpoint = { method: 'POST', path: '/rooms/:id', access: 'signed-in' };
  expect(
    await api.call(endpoint, { params: { id: 'a/b?c' }, query: { on: 'x&y' } }),
  ).toBeUndefined();
  expect(requests[0].url).toBe('/rooms/a%2Fb%3Fc?on=x%26y');
  expect(requests[0].headers['content-type']).toBeUndefined();
});

test.each([
  [403, { reason: 'No' }, { message: 'Access denied' }],
  [
    422,
    { reason: 'Taken', fields: { name: 'In use' } },
    { message: 'Taken', fields: { name: 'In use' } },
  ],
  [502, '<html>', { message: 'Something went wrong. Please try again.' }],
])('a %i is put in words for the user', async (status, body, expected) => {
  respond = () => [status, body];
  await expect(api.call(getProfile, {})).rejects.toMatchObject(expected);
});
