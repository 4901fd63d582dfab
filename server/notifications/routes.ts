import {
  countUnread,
  dropPushToken,
  listNotifications,
  markRead,
  savePushToken,
} from '@chalkweek/contract/api/notifications';
import { and, eq, inArray, not, sql } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { route } from '../http/route';
import { loadInbox, unreadCountOf } from './inbox';
import { notifications, pushTokens } from './tables';

export function notificationRoutes(app: FastifyInstance) {
  route(app, listNotifications, ({ db, caller }) =>
    loadInbox(db, caller.userId),
  );

  route(app, countUnread, async ({ db, caller }) => {
    const { rows } = await db.execute<{ unread: number }>(
      sql`select ${unreadCountOf(caller.userId)} as unread`,
    );
    return rows[0];
  });

  route(app, markRead, async ({ db, caller, body: { ids } }) => {
    await db
      .update(notifications)
      .set({ read: true })
      .where(
        and(
          eq(notifications.userId, caller.userId),
          not(notifications.read),
          ids && inArray(notifications.id, ids),
        ),
      );
  });

  route(app, savePushToken, ({ db, caller: { signInId }, body: { token } }) =>
    db.transaction(async tx => {
      await tx.delete(pushTokens).where(eq(pushTokens.signInId, signInId));
      await tx
        .insert(pushTokens)
        .values({ token, signInId })
        .onConflictDoUpdate({ target: pushTokens.token, set: { signInId } });
    }),
  );

  route(app, dropPushToken, async ({ db, caller }) => {
    await db.delete(pushTokens).where(eq(pushTokens.signInId, caller.signInId));
  });
}
