import { logout } from '@chalkweek/contract/api/auth';
import {
  countUnread,
  dropPushToken,
  listNotifications,
  markRead,
  savePushToken,
} from '@chalkweek/contract/api/notifications';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { memberships } from '../accounts/tables';
import { signIns } from '../sessions/tables';
import { serverForSuite } from '../test/suite';
import { notify } from './notify';
import { pushTokens } from './tables';

const { db, make, anonymous } = await serverForSuite();

const tell = ({ schoolId }, user, title) =>
  db.transaction(tx =>
    notify(
      tx,
      { userIds: [user.id] },
      { schoolId, type: 'leave', refId: 'x', title, body: '' },
    ),
  );
const unreadOf = async user => (await user.call(countUnread)).unread;

test('a user reads and marks only their own notifications', async () => {
  const school = await make.school();
  const { admin, teacher } = school;
  await tell(school, teacher, 'One');
  await tell(school, teacher, 'Two');
  await tell(school, admin, 'Private');
  const [first, ...rest] = await teacher.call(listNotifications);
  const [foreign] = await admin.call(listNotifications);
  expect([first, ...rest].map(({ title }) => title).sort()).toEqual([
    'One',
    'Two',
  ]);

  await teacher.call(markRead, { body: { ids: [first.id, foreign.id] } });
  expect(await unreadOf(teacher)).toBe(1);
  await teacher.call(markRead, { body: {} });
  expect(await unreadOf(teacher)).toBe(0);
  expect(await unreadOf(admin)).toBe(1);
});

test("a school's news goes when the user is removed from it", async () => {
  const school = await make.school();
  const { admin } = school;
  await tell(school, admin, 'Ada asks for leave');
  await db
    .update(memberships)
    .set({ status: 'removed' })
    .where(eq(memberships.userId, admin.id));
  expect(await admin.call(listNotifications)).toEqual([]);
  expect(await unreadOf(admin)).toBe(0);
});

test('a push token belongs to whoever is signed in on its device', async () => {
  const [first, second] = [await make.user(), await make.user()];
  const stored = () =>
    db
      .select({ token: pushTokens.token, userId: signIns.userId })
      .from(pushTokens)
      .innerJoin(signIns, eq(signIns.id, pushTokens.signInId));

  await first.call(savePushToken, { body: { token: 'old' } });
  await first.call(savePushToken, { body: { token: 'phone' } });
  await second.call(savePushToken, { body: { token: 'phone' } });
  await first.call(dropPushToken);
  expect(await stored()).toEqual([{ token: 'phone', userId: second.id }]);

  await second.call(dropPushToken);
  expect(await stored()).toEqual([]);
  await second.call(savePushToken, { body: { token: 'phone' } });
  await anonymous.call(logout, { body: { refreshToken: second.refreshToken } });
  expect(await stored()).toEqual([]);
});
