import {
  getProfile,
  listMemberships,
  updateProfile,
} from '@chalkweek/contract/api/me';
import { eq } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { route } from '../http/route';
import { linkRoutes } from './linkRoutes';
import { loadMemberships, loadProfile } from './profile';
import { users } from './tables';
import { teamRoutes } from './teamRoutes';

export function accountRoutes(app: FastifyInstance) {
  linkRoutes(app);
  teamRoutes(app);

  route(app, getProfile, ({ db, caller }) => loadProfile(db, caller.userId));

  route(app, updateProfile, async ({ db, caller, body }) => {
    await db.update(users).set(body).where(eq(users.id, caller.userId));
    return loadProfile(db, caller.userId);
  });

  route(app, listMemberships, ({ db, caller }) =>
    loadMemberships(db, caller.userId),
  );
}
