import type { Role } from '@chalkweek/contract/endpoint';
import { t } from '@chalkweek/contract/words';
import { and, eq, isNull, or } from 'drizzle-orm';
import * as z from 'zod';
import { memberships } from '../accounts/tables';
import { leaves, substitutions } from '../cover/tables';
import type { Database } from '../db/database';
import { generationJobs } from '../generation/tables';
import { schools } from '../organisations/tables';
import { lessons, versions } from '../versions/tables';
import { accessDenied, found, invalidFields } from './refusal';

const OWNED_TABLES = {
  versionId: versions,
  jobId: generationJobs,
  leaveId: leaves,
  substitutionId: substitutions,
  membershipId: memberships,
  lessonId: lessons,
};

/** The names of the ids that say whose data a call is about. The first that it has decides. */
export const SCOPE_KEYS = [
  'schoolId',
  'orgId',
  'versionId',
  'jobId',
  'leaveId',
  'substitutionId',
  'membershipId',
  'lessonId',
] as const;
export type ScopeKey = (typeof SCOPE_KEYS)[number];

export type ScopedSchool = Pick<
  typeof schools.$inferSelect,
  'id' | 'orgId' | 'name' | 'timezone'
>;

interface Owner {
  orgId: string;
  school?: ScopedSchool;
}

export interface Grant extends Owner {
  /** The roles that the caller holds there and that the endpoint admits. */
  roles: Role[];
  teacherId: string | null;
}

const uuidSchema = z.uuid();

const idIn = (part: unknown, key: ScopeKey) =>
  typeof part === 'object' && part !== null && key in part
    ? uuidSchema.safeParse(Reflect.get(part, key)).data
    : undefined;

async function ownerOf(
  db: Database,
  key: ScopeKey,
  id: string,
): Promise<Owner | undefined> {
  if (key === 'orgId') return { orgId: id };
  const table = key === 'schoolId' ? null : OWNED_TABLES[key];
  const schoolId = table
    ? db.select({ id: table.schoolId }).from(table).where(eq(table.id, id))
    : id;
  const [school] = await db
    .select({
      id: schools.id,
      orgId: schools.orgId,
      name: schools.name,
      timezone: schools.timezone,
    })
    .from(schools)
    .where(eq(schools.id, schoolId));
  return school && { orgId: school.orgId, school };
}

/** Reads the user's roles afresh, so that a change takes effect on their next request. */
export async function authorise(
  db: Database,
  userId: string,
  rule: { admitted: readonly Role[]; key: ScopeKey },
  part: unknown,
): Promise<Grant> {
  const id = idIn(part, rule.key);
  if (!id) throw invalidFields({ [rule.key]: t('server.notAnId') });
  const owner = found(await ownerOf(db, rule.key, id));
  const held = await db
    .select({ role: memberships.role, teacherId: memberships.teacherId })
    .from(memberships)
    .where(
      and(
        eq(memberships.userId, userId),
        eq(memberships.status, 'active'),
        eq(memberships.orgId, owner.orgId),
        or(
          isNull(memberships.schoolId),
          owner.school && eq(memberships.schoolId, owner.school.id),
        ),
      ),
    );
  const roles = held
    .map(({ role }) => role)
    .filter(role => rule.admitted.includes(role));
  if (roles.length === 0) throw accessDenied();
  const teacherId =
    held.find(({ role }) => role === 'teacher')?.teacherId ?? null;
  return { ...owner, roles, teacherId };
}

/** Refuses a call whose other ids belong to another school or organisation. */
export async function refuseForeignIds(
  db: Database,
  grant: Grant,
  part: unknown,
  alreadyChecked?: ScopeKey,
) {
  for (const key of SCOPE_KEYS) {
    const id = key !== alreadyChecked && idIn(part, key);
    const owner = id && (await ownerOf(db, key, id));
    if (!owner) continue;
    const otherSchool =
      owner.school && grant.school && owner.school.id !== grant.school.id;
    if (otherSchool || owner.orgId !== grant.orgId) throw accessDenied();
  }
}
