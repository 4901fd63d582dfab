import type { Membership } from '@chalkweek/contract/api/me';
import { type Role, ROLES } from '@chalkweek/contract/endpoint';
import type { MembershipService } from '../../src/api/services';

export const fixedId = (serial: number) =>
  `00000000-0000-4000-8000-${String(serial).padStart(12, '0')}`;

const ORG_ID = fixedId(1);
export const SCHOOL_ID = fixedId(2);

const SCHOOL = {
  schoolId: SCHOOL_ID,
  schoolName: 'Hill School',
  timezone: 'Europe/London',
};
const NO_SCHOOL = { schoolId: null, schoolName: null, timezone: null };

const membershipAs = (role: Role): Membership => ({
  id: fixedId(10 + ROLES.indexOf(role)),
  role,
  orgId: ORG_ID,
  orgName: 'Valley Trust',
  teacherId: role === 'teacher' ? 't1' : null,
  ...(role === 'org_admin' ? NO_SCHOOL : SCHOOL),
});

/** One, two or three roles, in one school and its organisation. */
export const fixedMemberships = (...roles: Role[]): MembershipService => ({
  list: async () => roles.map(membershipAs),
});
