import {
  createSchool,
  getAnalytics,
  inviteAdmin,
  listSchoolAdmins,
  listSchools,
  listTimezones,
  withdrawAdminInvite,
} from '@chalkweek/contract/api/organisations';
import { t } from '@chalkweek/contract/words';
import { eq } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { invite, postAt } from '../accounts/invites';
import { revokeMemberships } from '../accounts/revoke';
import { memberships } from '../accounts/tables';
import { findMember, findMembers } from '../accounts/team';
import { accessDenied, conflict, invalidFields } from '../http/refusal';
import { route } from '../http/route';
import { loadOverviews } from '../overview/overviews';
import { loadAnalytics } from './analytics';
import { lockSchool } from './lockSchool';
import { openSchool } from './openSchool';
import { schools } from './tables';
import { zonesWithCountries } from './timezones';

export function organisationRoutes(app: FastifyInstance) {
  route(app, listSchools, ({ db, clock, params }) =>
    loadOverviews(db, clock, eq(schools.orgId, params.orgId)),
  );

  route(app, getAnalytics, ({ db, clock, params }) =>
    loadAnalytics(db, clock, params.orgId),
  );

  route(app, listTimezones, async () => zonesWithCountries());

  route(app, createSchool, ({ db, params, body }) =>
    db.transaction(tx => openSchool(tx, params.orgId, body)),
  );

  route(app, listSchoolAdmins, ({ db, school }) =>
    findMembers(db, school.id, eq(memberships.role, 'school_admin')),
  );

  route(app, inviteAdmin, ({ db, school, body }) =>
    db.transaction(async tx => {
      await lockSchool(tx, school.id);
      const sent = await invite(tx, postAt(school, 'school_admin'), [body]);
      if (sent === 0)
        throw invalidFields({ email: t('organisation.refused.isAdmin') });
    }),
  );

  route(app, withdrawAdminInvite, ({ db, school, params }) =>
    db.transaction(async tx => {
      await lockSchool(tx, school.id);
      const member = await findMember(tx, school.id, params.membershipId);
      if (member.role !== 'school_admin') throw accessDenied();
      if (member.status === 'active')
        throw conflict(t('organisation.refused.accepted'));
      await revokeMemberships(tx, [member.id]);
    }),
  );
}
