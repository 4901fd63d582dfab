import {
  acceptInvite,
  readLink,
  redeemLink,
  requestMagicLink,
  requestPasswordReset,
  setPassword,
} from '@chalkweek/contract/api/auth';
import {
  getProfile,
  listMemberships,
  updateProfile,
} from '@chalkweek/contract/api/me';
import {
  changeRole,
  inviteAllTeachers,
  inviteMember,
  listMembers,
  listUninvitedTeachers,
  removeMember,
  resendInvite,
} from '@chalkweek/contract/api/team';
import type { AccessRow } from '../../test/accessTable';
import type { TestSchool } from '../../test/builders';
import { issueLink } from '../links';

type Input = AccessRow['input'];

const inSchool: Input = ({ params }) => ({ params });
const anAddress: Input = ({ admin: { email } }) => ({ body: { email } });

const aLinkTo =
  (purpose: 'sign-in' | 'reset'): Input =>
  async (_school, { db, clock, make }) => {
    const { id: userId, password } = await make.user();
    return {
      body: {
        token: await issueLink(db, clock, { purpose, userId }),
        password,
      },
    };
  };

const invitation = ({ params, teacher: { email } }: TestSchool) =>
  ({ params, body: { role: 'school_admin', email } }) as const;

async function openInvite(school: TestSchool) {
  const { admin, params } = school;
  await admin.call(inviteMember, invitation(school));
  const members = await admin.call(listMembers, { params });
  const [{ id }] = members.filter(({ status }) => status === 'invited');
  return { membershipId: id };
}

async function teachersMembership({ teacher }: TestSchool) {
  const [{ id }] = await teacher.call(listMemberships);
  return { params: { membershipId: id } };
}

export const rows: AccessRow[] = [
  { endpoint: getProfile, allowed: 'any user' },
  { endpoint: listMemberships, allowed: 'any user' },
  {
    endpoint: updateProfile,
    allowed: 'any user',
    input: () => ({ body: { displayName: 'Kim Osei' } }),
  },

  { endpoint: requestMagicLink, allowed: 'anyone', input: anAddress },
  { endpoint: requestPasswordReset, allowed: 'anyone', input: anAddress },
  { endpoint: readLink, allowed: 'anyone', input: aLinkTo('reset') },
  { endpoint: redeemLink, allowed: 'anyone', input: aLinkTo('sign-in') },
  { endpoint: setPassword, allowed: 'anyone', input: aLinkTo('reset') },
  {
    endpoint: acceptInvite,
    allowed: 'anyone',
    async input(school, { db, clock }) {
      const link = { ...(await openInvite(school)), userId: school.teacher.id };
      return {
        body: {
          token: await issueLink(db, clock, { ...link, purpose: 'invite' }),
        },
      };
    },
  },

  { endpoint: listMembers, allowed: ['school_admin'], input: inSchool },
  {
    endpoint: listUninvitedTeachers,
    allowed: ['school_admin'],
    input: inSchool,
  },
  { endpoint: inviteAllTeachers, allowed: ['school_admin'], input: inSchool },
  { endpoint: inviteMember, allowed: ['school_admin'], input: invitation },
  {
    endpoint: resendInvite,
    allowed: ['school_admin'],
    input: async school => ({ params: await openInvite(school) }),
  },
  {
    endpoint: changeRole,
    allowed: ['school_admin'],
    input: async school => ({
      ...(await teachersMembership(school)),
      body: { role: 'school_admin' },
    }),
  },
  {
    endpoint: removeMember,
    allowed: ['school_admin'],
    input: teachersMembership,
  },
];
