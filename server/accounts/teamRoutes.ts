import {
  changeRole,
  inviteAllTeachers,
  inviteMember,
  listMembers,
  listUninvitedTeachers,
  removeMember,
  resendInvite,
} from '@chalkweek/contract/api/team';
import { t } from '@chalkweek/contract/words';
import type { FastifyInstance } from 'fastify';
import { conflict } from '../http/refusal';
import { route } from '../http/route';
import { notify } from '../notifications/notify';
import { lockSchool } from '../organisations/lockSchool';
import { queueInvites } from './invites';
import {
  addToTeam,
  findMember,
  findMembers,
  removeFromTeam,
  replaceRole,
} from './team';
import { findUninvitedTeachers, inviteUninvitedTeachers } from './uninvited';

export function teamRoutes(app: FastifyInstance) {
  route(app, listMembers, async ({ db, school }) => findMembers(db, school.id));

  route(app, inviteMember, ({ db, school, body }) =>
    db.transaction(async tx => {
      await lockSchool(tx, school.id);
      await addToTeam(tx, school, body);
    }),
  );

  route(app, resendInvite, async ({ db, school, params }) => {
    const { id, status } = await findMember(db, school.id, params.membershipId);
    if (status !== 'invited') throw conflict(t('accounts.refused.accepted'));
    await db.transaction(tx => queueInvites(tx, [id]));
  });

  route(app, changeRole, ({ db, school, params, body }) =>
    db.transaction(async tx => {
      await lockSchool(tx, school.id);
      const member = await findMember(tx, school.id, params.membershipId);
      await replaceRole(tx, school, member, body);
      await notify(
        tx,
        { userIds: [member.userId] },
        {
          schoolId: school.id,
          type: 'invite',
          refId: member.id,
          title: t('accounts.notices.roleChanged.title'),
          body: t('accounts.notices.roleChanged.body', {
            role: t(`accounts.aRole.${body.role}`),
            place: school.name,
          }),
        },
      );
    }),
  );

  route(app, removeMember, ({ db, school, params }) =>
    db.transaction(async tx => {
      await lockSchool(tx, school.id);
      const member = await findMember(tx, school.id, params.membershipId);
      await removeFromTeam(tx, school.id, member);
    }),
  );

  route(app, listUninvitedTeachers, ({ db, school }) =>
    findUninvitedTeachers(db, school.id),
  );

  route(app, inviteAllTeachers, ({ db, school }) =>
    db.transaction(async tx => {
      await lockSchool(tx, school.id);
      return { invited: await inviteUninvitedTeachers(tx, school) };
    }),
  );
}
