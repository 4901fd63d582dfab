import { ROLES } from '@chalkweek/contract/endpoint';
import { sql } from 'drizzle-orm';
import {
  check,
  foreignKey,
  index,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import {
  createdAt,
  instant,
  randomId,
  sameSchoolKey,
  updatedAt,
} from '../db/columns';
import { organisations, schools } from '../organisations/tables';
import { teachers } from '../setup/tables';

export const users = pgTable(
  'users',
  {
    id: randomId(),
    email: text().notNull().unique(),
    displayName: text().notNull(),
    /** Null until an invited user sets a password. */
    passwordHash: text(),
    createdAt: createdAt(),
    updatedAt: updatedAt('users'),
  },
  () => [check('users_email_lower_case', sql`email = lower(email)`)],
);

/** The column by which a row belongs to a user. */
export const owningUser = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

export const memberRole = pgEnum('member_role', ROLES);
export const memberStatus = pgEnum('member_status', [
  'invited',
  'active',
  'removed',
]);

/** One row a role, so a user may have several in one school. */
export const memberships = pgTable(
  'memberships',
  {
    id: randomId(),
    userId: owningUser(),
    orgId: uuid()
      .notNull()
      .references(() => organisations.id),
    schoolId: uuid(),
    role: memberRole().notNull(),
    teacherId: text(),
    status: memberStatus().notNull(),
    createdAt: createdAt(),
    updatedAt: updatedAt('memberships'),
  },
  ({ userId, orgId, schoolId, role, teacherId }) => [
    foreignKey({
      name: 'memberships_school',
      columns: [schoolId, orgId],
      foreignColumns: [schools.id, schools.orgId],
    }),
    sameSchoolKey(
      'memberships_teacher',
      [schoolId, teacherId],
      teachers,
    ).onDelete('cascade'),
    check(
      'memberships_school_fits_role',
      sql`(role = 'org_admin') = (school_id is null)`,
    ),
    check(
      'memberships_teacher_fits_role',
      sql`(role = 'teacher') = (teacher_id is not null)`,
    ),
    uniqueIndex('memberships_school_role_once')
      .on(schoolId, userId, role)
      .where(sql`status <> 'removed'`),
    uniqueIndex('memberships_org_role_once')
      .on(orgId, userId)
      .where(sql`status <> 'removed' and school_id is null`),
    uniqueIndex('memberships_one_user_a_teacher')
      .on(schoolId, teacherId)
      .where(sql`status <> 'removed'`),
    index().on(userId),
  ],
);

export const linkPurpose = pgEnum('link_purpose', [
  'sign-in',
  'invite',
  'reset',
]);

/** The one-time links that go out by e-mail. */
export const links = pgTable(
  'links',
  {
    tokenHash: text().primaryKey(),
    purpose: linkPurpose().notNull(),
    userId: owningUser(),
    membershipId: uuid().references(() => memberships.id, {
      onDelete: 'cascade',
    }),
    expiresAt: instant().notNull(),
  },
  table => [index().on(table.userId), index().on(table.membershipId)],
);
