import { randomUUID } from 'node:crypto';
import {
  assignDay,
  copyRequirements,
  getSetup,
  type Resource,
  resources,
} from '@chalkweek/contract/api/setup';
import type { School } from '@chalkweek/contract/school';
import type { FastifyInstance } from 'fastify';
import { inviteTeacher } from '../accounts/invites';
import { schoolToday } from '../clock';
import { endLeaveOf } from '../cover/endLeave';
import type { Transaction } from '../db/database';
import type { ScopedSchool } from '../http/access';
import { stale } from '../http/refusal';
import { route } from '../http/route';
import { unlessUnchanged } from '../http/unchanged';
import { type Edited, editSetup } from './changeSetup';
import { readSetup, readSetupStamp } from './readSchool';
import { copiesOf, withRequirement } from './requirements';
import { refuseStale, stampOf, withClass, withNamedRow } from './rows';
import { withDayAssigned, withTemplate } from './timings';
import { refuseIfUsed } from './uses';

interface Saved<Form> {
  school: ScopedSchool;
  before: School;
  row: Form & { id: string };
}

function resourceRoutes<Form extends object>(
  app: FastifyInstance,
  { name: list, ...calls }: Resource<Form>,
  withRow: (school: School, id: string, form: Form) => Edited,
  afterSave?: (tx: Transaction, saved: Saved<Form>) => Promise<void>,
) {
  const { db, clock } = app.services;

  const save = (
    school: ScopedSchool,
    id: string,
    form: Form,
    seenAt?: string,
  ) =>
    db.transaction(async tx => {
      const key = { schoolId: school.id, list, id };
      const { before } = await editSetup(tx, school.id, async today => {
        if (seenAt) await refuseStale(tx, key, seenAt);
        return withRow(today, id, form);
      });
      await afterSave?.(tx, { school, before, row: { ...form, id } });
      return stampOf(tx, key);
    });

  route(
    app,
    calls.list,
    async ({ school }) => (await readSetup(db, school.id))[list],
  );

  route(app, calls.create, ({ school, body }) =>
    save(school, randomUUID(), body),
  );

  route(app, calls.update, ({ school, params, body }) =>
    save(school, params.id, calls.form.parse(body), body.updatedAt),
  );

  route(app, calls.remove, ({ params, query }) =>
    db.transaction(async tx => {
      const key = { ...params, list };
      await editSetup(tx, key.schoolId, async today => {
        await refuseStale(tx, key, query.updatedAt);
        await refuseIfUsed(tx, clock, today, key);
        if (list === 'teachers')
          await endLeaveOf(tx, key, schoolToday(clock, today));
        return {
          ...today,
          [list]: today[list].filter(({ id }) => id !== key.id),
        };
      });
    }),
  );
}

export function setupRoutes(app: FastifyInstance) {
  route(app, getSetup, async ({ db, school, reply }) =>
    unlessUnchanged(reply, await readSetupStamp(db, school.id), () =>
      readSetup(db, school.id),
    ),
  );

  resourceRoutes(app, resources.templates, withTemplate);
  resourceRoutes(app, resources.requirements, withRequirement);
  resourceRoutes(app, resources.subjects, (school, id, form) =>
    withNamedRow(school, 'subjects', { ...form, id }),
  );
  resourceRoutes(app, resources.rooms, (school, id, form) =>
    withNamedRow(school, 'rooms', { ...form, id }),
  );
  resourceRoutes(app, resources.classes, withClass);
  resourceRoutes(
    app,
    resources.teachers,
    (school, id, form) => withNamedRow(school, 'teachers', { ...form, id }),
    (tx, { school, before, row }) =>
      inviteTeacher(
        tx,
        school,
        row,
        before.teachers.find(({ id }) => id === row.id)?.email,
      ),
  );

  route(app, assignDay, ({ db, school, body }) =>
    db.transaction(async tx => {
      await editSetup(tx, school.id, async today => {
        const { dayAssignments } = await readSetup(tx, school.id);
        const current = dayAssignments.find(
          day => day.weekday === body.weekday,
        );
        if (current?.updatedAt !== body.updatedAt) throw stale(current);
        return withDayAssigned(today, body);
      });
    }),
  );

  route(app, copyRequirements, async ({ db, school, params, body }) => {
    const { before, after } = await db.transaction(tx =>
      editSetup(tx, school.id, today => ({
        ...today,
        requirements: [
          ...today.requirements,
          ...copiesOf(today, params.id, body),
        ],
      })),
    );
    return { added: after.requirements.length - before.requirements.length };
  });
}
