import type { Role } from '@chalkweek/contract/endpoint';
import { t } from '@chalkweek/contract/words';
import { and, eq, isNull, or, sql } from 'drizzle-orm';
import * as z from 'zod';
import { memberships } from '../accounts/tables';
import { leaves, substitutions } from '../cover/tables';
import { type Database, preparedOnce } from '../db/database';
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
type ScopeKey = (typeof SCOPE_KEYS)[number];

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
  /** When the caller was given that teacher's place. */
  teacherSince: string | null;
}

const uuidSchema = z.uuid();

const idIn = (part: unknown, key: ScopeKey) =>
  typeof part === 'object' && part !== null && key in part
    ? uuidSchema.safeParse(Reflect.get(part, key)).data
    : undefined;

function schoolQuery(db: Database, key: Exclude<ScopeKey, 'orgId'>) {
  const id = sql.placeholder('id');
  const table = key === 'schoolId' ? null : OWNED_TABLES[key];
  const schoolId = table
    ? db.select({ id: table.schoolId }).from(table).where(eq(table.id, id))
    : id;
  return db
    .select({
      id: schools.id,
      orgId: schools.orgId,
      name: schools.name,
      timezone: schools.timezone,
    })
    .from(schools)
    .where(eq(schools.id, schoolId))
    .prepare(`school_by_${key}`);
}

const schoolQueries = preparedOnce(db =>
  Object.fromEntries(
    SCOPE_KEYS.filter(key => key !== 'orgId').map(key => [
      key,
      schoolQuery(db, key),
    ]),
  ),
);

const rolesQuery = preparedOnce(db =>
  db
    .select({
      role: memberships.role,
      teacherId: memberships.teacherId,
      since: memberships.createdAt,
    })
    .from(memberships)
    .where(
      and(
        eq(memberships.userId, sql.placeholder('userId')),
        eq(memberships.status, 'active'),
        eq(memberships.orgId, sql.placeholder('orgId')),
        or(
          isNull(memberships.schoolId),
          eq(memberships.schoolId, sql.placeholder('schoolId')),
        ),
      ),
    )
    .prepare('roles'),
);

async function ownerOf(
  db: Database,
  key: ScopeKey,
  id: string,
): Promise<Owner | undefined> {
  if (key === 'orgId') return { orgId: id };
  const [school] = await schoolQueries(db)[key].execute({ id });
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
  const held = await rolesQuery(db).execute({
    userId,
    orgId: owner.orgId,
    schoolId: owner.school?.id ?? null,
  });
  const roles = held
    .map(({ role }) => role)
    .filter(role => rule.admitted.includes(role));
  if (roles.length === 0) throw accessDenied();
  const post = held.find(({ role }) => role === 'teacher');
  return {
    ...owner,
    roles,
    teacherId: post?.teacherId ?? null,
    teacherSince: post?.since ?? null,
  };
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
