import { importSchoolFile } from '@chalkweek/contract/api/schoolFile';
import { LIMITS } from '@chalkweek/contract/limits';
import { schoolShape } from '@chalkweek/contract/school';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { pathOf } from '../test/client';
import { smallSchool } from '../test/smallSchool';
import { serverForSuite } from '../test/suite';
import { rows } from './test/allRows';
import { spoil } from './test/spoil';

const server = await serverForSuite();

const partsOf = endpoint =>
  ['params', 'query', 'body'].filter(part => endpoint[part]);

const callable = new Map(
  rows
    .filter(
      ({ allowed, endpoint }) => allowed.length && partsOf(endpoint).length,
    )
    .map(row => [`${row.endpoint.method} ${row.endpoint.path}`, row]),
);

async function goodCall({ endpoint, allowed, input }) {
  const school =
    endpoint === importSchoolFile
      ? { ...(await server.make.emptySchool()), setup: smallSchool() }
      : await server.make.school();
  const { teacher, orgAdmin, admin } = school;
  return {
    caller: { teacher, org_admin: orgAdmin }[allowed[0]] ?? admin,
    input: (await input?.(school, server)) ?? {},
  };
}

/** An address can carry only text, and only whole characters. */
const asText = fields =>
  Object.fromEntries(
    Object.entries({ ...fields }).map(([key, value]) => [
      key,
      String(value).toWellFormed(),
    ]),
  );

function expectNoFault(response, sent) {
  if (response.statusCode < 300) return;
  const about = JSON.stringify(sent)?.slice(0, 300);
  expect.soft(response.statusCode, about).toBeLessThan(500);
  expect.soft(response.json().reason, about).toMatch(/\w \w/);
}

const RANDOM_JSON = fc.sample(fc.jsonValue({ stringUnit: 'binary' }), {
  seed: 1,
  numRuns: 10,
});

const UNREADABLE = [
  [400, 'application/json', '{"name":'],
  [400, 'application/json', Buffer.from([0xff, 0xfe, 0x00])],
  [413, 'application/json', Buffer.alloc(LIMITS.fileBytes + 1, ' ')],
  [415, 'application/x-www-form-urlencoded', 'name=9A'],
  [422, 'text/plain', '{}'],
  [422, 'application/json', '['.repeat(50_000) + ']'.repeat(50_000)],
];

describe.each([...callable])('%s', { timeout: 600_000 }, (_name, row) => {
  const { endpoint } = row;

  test.each(partsOf(endpoint))(
    'no awkward field of its %s is a fault',
    async part => {
      const schema =
        endpoint[part] === importSchoolFile.body ? schoolShape : endpoint[part];
      async function prepare() {
        const good = await goodCall(row);
        const values = [...spoil(schema, good.input[part]), ...RANDOM_JSON];
        return { ...good, values };
      }
      let { caller, input, values } = await prepare();
      for (let index = 0; index < values.length; index++) {
        const value = part === 'body' ? values[index] : asText(values[index]);
        const response = await caller.send(endpoint, {
          ...input,
          [part]: value,
        });
        expectNoFault(response, value);
        if (response.statusCode < 300 && endpoint.method !== 'GET')
          ({ caller, input, values } = await prepare());
      }
    },
  );

  if (!endpoint.body) return;
  test('an unreadable body is refused', async () => {
    const { caller, input } = await goodCall(row);
    for (const [status, type, payload] of UNREADABLE) {
      const response = await server.app.inject({
        method: endpoint.method,
        url: pathOf(endpoint, input.params),
        headers: {
          'content-type': type,
          authorization: `Bearer ${caller.sessionToken}`,
        },
        payload,
      });
      expect.soft(response.statusCode, type).toBe(status);
      expectNoFault(response, type);
    }
  });
});
