import { ne } from 'drizzle-orm';
import { memberships } from './tables';

export interface InSchool {
  id: string;
  orgId: string;
}

/** Invited or active. */
export const isLive = ne(memberships.status, 'removed');

/** A teacher's e-mail is kept as it was typed, and an account's in lower case. */
export const addressOf = (teacher: { email?: string | null }) =>
  teacher.email?.toLowerCase() ?? null;
