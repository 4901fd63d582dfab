import { DATE_FORMAT } from '@chalkweek/contract/calendar';
import type { School } from '@chalkweek/contract/school';
import moment from 'moment-timezone';
import { schoolToday } from '../../server/clock';
import type { Transaction } from '../../server/db/database';
import { organisations } from '../../server/organisations/tables';
import { bossOn } from '../../server/queue/queues';
import { runGeneration } from '../../server/search/run';
import type { Services } from '../../server/services';
import { hashPassword } from '../../server/sessions/secrets';
import {
  addOrganisation,
  addSchool,
  addUser,
  addVersion,
  type Post,
} from '../../server/test/records';
import { academy } from './demo/academy';
import { addDemoCover } from './demo/cover';
import { teacherIdOf } from './demo/curriculum';
import { junior } from './demo/junior';
import { DEMO_PASSWORD, type DemoSchool, LOGINS } from './demo/logins';

const WEEKS_SINCE_PUBLISHING = 8;

/** Fills an empty database with the demo organisation, and leaves any other alone. */
export async function seed({ db, clock, settings }: Services) {
  if (await db.$count(organisations)) return;

  await db.transaction(async tx => {
    const orgId = await addOrganisation(tx, 'Three Rivers Learning Trust');
    const schoolIds = {
      academy: await addSchool(tx, orgId, academy),
      junior: await addSchool(tx, orgId, junior),
      empty: await addSchool(tx, orgId, {
        name: 'Kingfisher Free School',
        timezone: 'Europe/London',
      }),
    };
    const userIds = await addLogins(tx, orgId, schoolIds);

    for (const [key, school] of [
      ['academy', academy],
      ['junior', junior],
    ] as const) {
      await addVersion(tx, {
        schoolId: schoolIds[key],
        createdBy:
          userIds[LOGINS.findIndex(login => login.administers?.includes(key))],
        note: 'Start of term',
        lessons: await timetableOf(school),
        startDate: moment
          .utc(schoolToday(clock, school))
          .subtract(WEEKS_SINCE_PUBLISHING, 'weeks')
          .startOf('isoWeek')
          .format(DATE_FORMAT),
      });
      await addDemoCover(
        { tx, clock, settings, school: { ...school, id: schoolIds[key] } },
        school.teachers.map(({ id }) => id),
        LOGINS.filter(({ teachesAt }) => teachesAt === key).map(
          ({ displayName }) => teacherIdOf(displayName),
        ),
      );
    }
  });
  // Its cover requests would push the test logins out of the terminal.
  await bossOn(db, { supervise: false }).purgeQueue('mail');
}

async function addLogins(
  tx: Transaction,
  orgId: string,
  schoolIds: Record<DemoSchool, string>,
) {
  const passwordHash = await hashPassword(DEMO_PASSWORD);
  const userIds = [];
  for (const {
    email,
    displayName,
    orgAdmin,
    administers = [],
    teachesAt,
  } of LOGINS) {
    const posts = administers.map((key): Post => ({
      role: 'school_admin',
      orgId,
      schoolId: schoolIds[key],
    }));
    if (orgAdmin) posts.push({ role: 'org_admin', orgId });
    if (teachesAt) {
      posts.push({
        role: 'teacher',
        orgId,
        schoolId: schoolIds[teachesAt],
        teacherId: teacherIdOf(displayName),
      });
    }
    userIds.push(
      await addUser(tx, { email, displayName, passwordHash }, posts),
    );
  }
  return userIds;
}

/** A valid timetable, however long that takes, and then a brief polish. */
async function timetableOf(school: School) {
  const options = { seed: 1, threads: 1 };
  const { status, lessons } = await runGeneration(school, {
    ...options,
    seconds: 120,
    until: 'first-valid',
  });
  if (status !== 'solved') throw new Error(`${school.name} has no timetable`);
  const polished = await runGeneration(school, {
    ...options,
    seconds: 2,
    until: 'gains-dry-up',
    start: { mode: 'improve', lessons },
  });
  return polished.status === 'solved' ? polished.lessons : lessons;
}
