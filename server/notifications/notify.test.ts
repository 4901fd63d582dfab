import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { memberships } from '../accounts/tables';
import { serverForSuite } from '../test/suite';
import { notify } from './notify';
import { notifications } from './tables';

const { db, make } = await serverForSuite();
const { orgId, schoolId, admin, teacher, teacherUser } = await make.school();
const outsider = (await make.school({ orgId })).teacher;
const deputy = await make.user([
  { role: 'school_admin', orgId, schoolId },
  { role: 'teacher', orgId, schoolId, teacherId: 't2' },
]);
const leaver = await teacherUser('t3');
await db
  .update(memberships)
  .set({ status: 'removed' })
  .where(eq(memberships.userId, leaver.id));

test.each([
  ['teachers', { role: 'teacher' }, [teacher, deputy]],
  ['admins', { role: 'school_admin' }, [admin, deputy]],
  ['named teachers', { teacherIds: ['t1', 't3'] }, [teacher]],
  ['named users', { userIds: [deputy.id, outsider.id] }, [deputy]],
  ['nobody', { teacherIds: [] }, []],
])(
  "a notice to %s reaches the school's own members, once each",
  async (refId, audience, expected) => {
    await db.transaction(tx =>
      notify(tx, audience, {
        schoolId,
        type: 'publish',
        refId,
        title: 'News',
        body: 'Read it.',
      }),
    );
    const stored = await db
      .select()
      .from(notifications)
      .where(eq(notifications.refId, refId));
    expect(stored.map(row => row.userId).sort()).toEqual(
      expected.map(user => user.id).sort(),
    );
  },
);
