import { getCoverDay, listSubstitutions } from '@chalkweek/contract/api/cover';
import { publishVersion } from '@chalkweek/contract/api/publishing';
import { getSchedule } from '@chalkweek/contract/api/schedule';
import { addDays } from '@chalkweek/contract/calendar';
import pg from 'pg';
import { expect, test, vi } from 'vitest';
import { serverForSuite } from '../test/suite';
import { coverLessons, coverSchool, MONDAY } from './test/coverSchool';

const server = await serverForSuite();

/** How many queries each call makes in a school with a version and a cover for each of some weeks. */
async function queryCounts(weeks) {
  const school = await coverSchool(server);
  const { admin, cleo, params } = school;
  const leave = await school.away('ada', MONDAY, {
    endDate: addDays(MONDAY, 7 * weeks),
  });
  for (let week = 0; week < weeks; week++) {
    await school.published(coverLessons(), addDays(MONDAY, 7 * week));
    await school.assign('cleo', 0, addDays(MONDAY, 7 * week));
  }
  const versionId = await school.draft(coverLessons());

  const counts = [];
  for (const call of [
    () => admin.call(getCoverDay, { params }),
    () => admin.call(listSubstitutions, { params }),
    () => school.suggest(1),
    () => cleo.call(getSchedule, { params: { ...params, teacherId: 'cleo' } }),
    () => admin.call(publishVersion, { params: { versionId }, body: {} }),
    () => school.cancelLeave(leave),
  ]) {
    const query = vi.spyOn(pg.Client.prototype, 'query');
    await call();
    counts.push(query.mock.calls.length);
    query.mockRestore();
  }
  return counts;
}

test('more versions and more cover take no more queries', async () => {
  const few = await queryCounts(1);
  expect(few).not.toContain(0);
  expect(await queryCounts(12)).toEqual(few);
});
