import {
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { owningUser } from '../accounts/tables';
import { createdAt, instant, randomId } from '../db/columns';

/** One device's sign-in. Deleting it ends every token that it has issued. */
export const signIns = pgTable(
  'sign_ins',
  { id: randomId(), userId: owningUser(), createdAt: createdAt() },
  table => [index().on(table.userId)],
);

/** The column by which a row lasts only as long as a sign-in. */
export const owningSignIn = () =>
  uuid()
    .notNull()
    .references(() => signIns.id, { onDelete: 'cascade' });

export const tokenKind = pgEnum('token_kind', ['session', 'refresh']);

export const tokens = pgTable(
  'tokens',
  {
    hash: text().primaryKey(),
    kind: tokenKind().notNull(),
    signInId: owningSignIn(),
    expiresAt: instant().notNull(),
    /** A spent refresh token is kept until it expires, so that a replay is noticed. */
    spentAt: instant(),
  },
  table => [index().on(table.signInId)],
);

/** Attempts counted here are shared by every API process. */
export const rateLimits = pgTable('rate_limits', {
  key: text().primaryKey(),
  attempts: integer().notNull(),
  resetsAt: instant().notNull(),
});
