import {
  assignSubstitute,
  changeSubstitution,
  listSubstitutions,
} from '@chalkweek/contract/api/cover';
import { expect, onTestFinished, test } from 'vitest';
import { serverForSuite } from '../test/suite';
import { startWorker } from '../worker';
import { coverSchool, MONDAY, newsOf, TUESDAY } from './test/coverSchool';

const server = await serverForSuite();
const { clock } = server;

const ON_THE_DAY = `${TUESDAY}T00:00:00Z`;
const AFTERWARDS = `${TUESDAY}T08:50:00Z`;

/** How to reach each state of Tuesday's cover, and the changes that it allows. */
const STATES = {
  proposed: { allows: ['accepted', 'declined', 'cancelled'] },
  accepted: { by: 'accepted', allows: ['cancelled'] },
  active: { by: 'accepted', at: ON_THE_DAY, allows: ['cancelled'] },
  completed: { by: 'accepted', at: AFTERWARDS, allows: [] },
  declined: { by: 'declined', allows: [] },
  cancelled: { by: 'cancelled', allows: [] },
};

async function proposal() {
  const school = await coverSchool(server);
  await school.away('ada', TUESDAY, { reason: 'Migraine' });
  const cover = await school.assign('cleo', 0, TUESDAY);
  const change = status =>
    school.answer(
      status === 'cancelled' ? school.admin : school.cleo,
      cover,
      status,
    );
  return { ...school, cover, change };
}

test.each(
  Object.keys(STATES).flatMap(from =>
    STATES.proposed.allows.map(to => [from, to]),
  ),
)('from %s to %s', async (from, to) => {
  const { by, at, allows } = STATES[from];
  const { cover, change, statusOf } = await proposal();
  if (by) await change(by);
  if (at) clock.set(at);
  expect(await statusOf(cover)).toBe(from);

  const { statusCode } = await change(to);
  expect([statusCode, await statusOf(cover)]).toEqual(
    allows.includes(to) ? [200, to] : [409, from],
  );
});

test('only the clock makes a substitution active or completed, and only an accepted one', async () => {
  const { cover, change, statusOf } = await proposal();
  for (const status of ['proposed', 'active', 'completed'])
    expect((await change(status)).statusCode).toBe(422);
  clock.set(AFTERWARDS);
  expect(await statusOf(cover)).toBe('proposed');
});

test('a decline uncovers the lesson and tells the admin', async () => {
  const { change, missed, assign, admin } = await proposal();
  await change('declined');
  expect(await missed(TUESDAY)).toMatchObject([
    { substitution: null, declinedBy: [{ name: 'Cleo Marsh' }] },
  ]);
  expect(await newsOf(admin)).toEqual(['Cleo Marsh declined cover']);
  expect(await assign('ben', 0, TUESDAY)).toMatchObject({ status: 'proposed' });
});

test('a change made on an old copy is refused, with the current one', async () => {
  const { cover, change, admin } = await proposal();
  await change('accepted');
  const response = await admin.send(changeSubstitution, {
    params: { substitutionId: cover.id },
    body: { status: 'cancelled', updatedAt: cover.updatedAt },
  });
  expect(response.statusCode).toBe(409);
  expect(response.json().current).toMatchObject({ status: 'accepted' });
});

test('the substitute is asked by e-mail, without the reason for the leave', async () => {
  const { cleo, cover } = await proposal();
  const worker = await startWorker(server.services);
  onTestFinished(() => worker.stop());
  const { subject, text, links } = await server.smtp.next(cleo.email);
  expect(subject).toBe('Can you cover 9A Mathematics?');
  expect(text).toContain(
    '9A Mathematics in Room 4 on Tue 8 Jan 2030, P1, 08:00–08:50, for Ada Okafor.',
  );
  expect(text).not.toContain('Migraine');
  expect(links).toEqual([`http://localhost/notifications?open=${cover.id}`]);
});

test('the list is filtered by state', async () => {
  const { away, assign, answer, admin, cleo, params } =
    await coverSchool(server);
  await away('ada');
  const covers = [];
  for (const nth of [0, 1, 2, 3]) covers.push(await assign('cleo', nth));
  await answer(cleo, covers[0], 'accepted');
  await answer(cleo, covers[1], 'accepted');
  await answer(admin, covers[3], 'cancelled');
  clock.set(`${MONDAY}T09:00:00Z`);

  const listed = async filter => {
    const page = await admin.call(listSubstitutions, {
      params,
      query: { filter },
    });
    return page.substitutions.map(({ status }) => status);
  };
  expect(await listed('active')).toEqual(['active', 'proposed']);
  expect(await listed('completed')).toEqual(['completed']);
  expect(await listed('cancelled')).toEqual(['cancelled']);
});

const attempt = (
  { params },
  admin,
  substituteTeacherId,
  { lessonId },
  date = MONDAY,
) =>
  admin.send(assignSubstitute, {
    params,
    body: { lessonId, date, substituteTeacherId },
  });

test('two admins at once cannot double a lesson or a substitute', async () => {
  const school = await coverSchool(server);
  const { admin, orgId, schoolId } = school;
  const deputy = await server.make.user([
    { role: 'school_admin', orgId, schoolId },
  ]);
  await school.away('ada');
  await school.away('ben');
  const [adaFirst, adaSecond, , , benFirst] = await school.missed();
  const outcomes = async (...racing) =>
    (await Promise.all(racing)).map(({ statusCode }) => statusCode).sort();

  expect(
    await outcomes(
      attempt(school, admin, 'cleo', adaSecond),
      attempt(school, deputy, 'dev', adaSecond),
    ),
  ).toEqual([200, 409]);
  expect(
    await outcomes(
      attempt(school, admin, 'cleo', adaFirst),
      attempt(school, deputy, 'cleo', benFirst),
    ),
  ).toEqual([200, 409]);
  expect(
    (await school.missed()).filter(each => each.substitution),
  ).toHaveLength(2);
});

test('an assignment that makes no sense is refused with the reason', async () => {
  const school = await coverSchool(server);
  await school.away('ada');
  const [lesson] = await school.missed();
  const reasonFor = async (teacherId, date) =>
    (await attempt(school, school.admin, teacherId, lesson, date)).json()
      .reason;

  expect(await reasonFor('ben')).toMatch(/not free/);
  expect(await reasonFor('ada')).toMatch(/not free/);
  expect(await reasonFor('nobody')).toMatch(/not free/);
  expect(await reasonFor('cleo', TUESDAY)).toMatch(/does not take place/);
  expect(await reasonFor('cleo', '2030-01-14')).toMatch(/needs no cover/);
  clock.advance({ days: 1 });
  expect(await reasonFor('cleo')).toMatch(/has passed/);
});
