import { editDraft } from '@chalkweek/contract/api/edits';
import { updateProfile } from '@chalkweek/contract/api/me';
import { publishVersion } from '@chalkweek/contract/api/publishing';
import { getSetup } from '@chalkweek/contract/api/setup';
import { getVersion } from '@chalkweek/contract/api/versions';
import { expect, test } from 'vitest';
import { editing } from '../setup/test/editing';
import { smallTimetable } from '../test/smallSchool';
import { serverForSuite } from '../test/suite';

const { make } = await serverForSuite();

test('a poll of a version or the set-up is a 304 exactly when its reply is the same', async () => {
  const { admin, params, draft, edit } = editing(await make.school());
  const version = { params: { versionId: await draft() } };
  const [lesson] = smallTimetable();
  const reads = [
    headers => admin.send(getVersion, { ...version, headers }),
    headers => admin.send(getSetup, { params, headers }),
  ];

  const statuses = [];
  for (const step of [
    () => draft(),
    () =>
      admin.call(editDraft, {
        ...version,
        body: { removed: [lesson], added: [{ ...lesson, locked: true }] },
      }),
    () => edit('teachers', 't2', { name: 'Renamed' }),
    () => admin.call(updateProfile, { body: { displayName: 'Kim Osei' } }),
    () => admin.call(publishVersion, version),
    () => edit('teachers', 't2', { name: 'Renamed again' }),
    async () =>
      admin.call(publishVersion, { params: { versionId: await draft() } }),
  ]) {
    const before = await Promise.all(reads.map(read => read()));
    await step();
    for (const [nth, read] of reads.entries()) {
      const { statusCode } = await read({
        'if-none-match': before[nth].headers.etag,
      });
      const isSame = (await read()).body === before[nth].body;
      expect(statusCode, String(step)).toBe(isSame ? 304 : 200);
      statuses.push(statusCode);
    }
  }
  expect(new Set(statuses)).toEqual(new Set([200, 304]));
});
