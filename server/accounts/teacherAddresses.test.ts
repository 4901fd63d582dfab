import { login, setPassword } from '@chalkweek/contract/api/auth';
import { resources } from '@chalkweek/contract/api/setup';
import {
  inviteAllTeachers,
  inviteMember,
  listMembers,
  listUninvitedTeachers,
  removeMember,
} from '@chalkweek/contract/api/team';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { changeSetup } from '../setup/changeSetup';
import { loadSchool } from '../setup/loadSchool';
import {
  accountsSuite,
  membershipOf,
  NEW_PASSWORD,
  newAddress,
  rolesOf,
  statusOf,
} from './test/accountsSuite';

const { anonymous, db, join, make, tokenSentTo, unreadMailTo } =
  await accountsSuite();

const teacherRow = (id, email) => ({
  id,
  name: id,
  email,
  maxPeriodsPerWeek: 20,
});

async function newSchool() {
  const school = await make.emptySchool();
  const { admin, params, schoolId } = school;
  const { create, list, remove, update } = resources.teachers;
  const named = async name =>
    (await admin.call(list, { params })).find(row => row.name === name);
  const load = emails =>
    db.transaction(tx =>
      changeSetup(tx, schoolId, setup => ({
        ...setup,
        teachers: Object.entries(emails).map(entry => teacherRow(...entry)),
      })),
    );
  await load({ ada: undefined, ben: undefined });
  return {
    ...school,
    async save(name, email) {
      const { id, updatedAt } = (await named(name)) ?? {};
      await admin.call(id ? update : create, {
        params: { schoolId, id },
        body: { ...teacherRow(name, email), updatedAt },
      });
    },
    async drop(name) {
      const row = await named(name);
      if (row) await admin.call(remove, { params: { schoolId, id: row.id } });
    },
    load,
    inviteAll: async () =>
      (await admin.call(inviteAllTeachers, { params })).invited,
  };
}

test('a saved address is invited once, as that teacher', async () => {
  const { save } = await newSchool();
  const email = newAddress();
  await save('ada', email.toUpperCase());
  await save('ada', email);
  const ada = await join(email);
  await save('ada', email.toUpperCase());
  expect(await rolesOf(ada)).toEqual(['ada']);
  expect(await unreadMailTo(email)).toEqual([]);
});

test("correcting a mistyped address ends the stranger's invite", async () => {
  const { save } = await newSchool();
  const [mistyped, meant] = [newAddress(), newAddress()];
  await save('ada', mistyped);
  const token = await tokenSentTo(mistyped);
  await save('ada', meant);
  expect(
    await statusOf(
      anonymous.send(setPassword, { body: { token, password: NEW_PASSWORD } }),
    ),
  ).toBe(410);
  expect(await rolesOf(await join(meant))).toEqual(['ada']);
});

test.each([
  ['the address is changed', ({ save }) => save('ada', newAddress())],
  ['the address is cleared', ({ save }) => save('ada', undefined)],
  [
    'an import changes the address',
    ({ load }) => load({ ada: newAddress(), ben: undefined }),
  ],
  ['the teacher is deleted', ({ drop }) => drop('ada')],
])(
  'when %s, its holder is out, and stays out once it is handed on',
  async (_when, leave) => {
    const school = await newSchool();
    const email = newAddress();
    await school.save('ada', email);
    const leaver = await join(email);
    await leave(school);
    await expect(rolesOf(leaver)).rejects.toThrow('401');

    await school.save('ben', email);
    expect(
      await statusOf(
        anonymous.send(login, { body: { email, password: NEW_PASSWORD } }),
      ),
    ).toBe(401);
    const newcomer = await join(email);
    expect(newcomer.displayName).toBe('ben');
    expect(await rolesOf(newcomer)).toEqual(['ben']);
    await expect(rolesOf(leaver)).rejects.toThrow('401');
  },
);

test("a colleague's address is refused, and both keep their own timetable", async () => {
  const { save } = await newSchool();
  const emails = [newAddress(), newAddress()];
  await save('ada', emails[0]);
  await save('ben', emails[1]);
  const teachers = await Promise.all(emails.map(join));
  await expect(save('ben', emails[0].toUpperCase())).rejects.toThrow(
    'ada already has this address',
  );
  expect(await Promise.all(teachers.map(rolesOf))).toEqual([['ada'], ['ben']]);
});

test('Invite all leaves out a shared or missing address, and whoever was removed', async () => {
  const school = await newSchool();
  const { admin, params, load, inviteAll } = school;
  const [ada, ben, office] = [newAddress(), newAddress(), newAddress()];
  const staff = {
    ada,
    ben,
    cho: office,
    dev: office.toUpperCase(),
    eve: undefined,
  };
  await load(staff);
  expect(await unreadMailTo(ada)).toEqual([]);
  expect((await Promise.all([inviteAll(), inviteAll()])).sort()).toEqual([
    0, 2,
  ]);
  expect(await rolesOf(await join(ada))).toEqual(['ada']);

  for (const email of [ada, ben])
    await admin.call(removeMember, await membershipOf(school, email));
  expect(await inviteAll()).toBe(0);
  expect(
    (await admin.call(listUninvitedTeachers, { params })).map(
      ({ obstacle }) => obstacle,
    ),
  ).toEqual([
    'removed',
    'removed',
    'sharedAddress',
    'sharedAddress',
    'noAddress',
  ]);

  await load({ ...staff, ben: newAddress() });
  expect(await inviteAll()).toBe(1);
  await admin.call(inviteMember, {
    params,
    body: { role: 'teacher', teacherId: 'ada', email: ada },
  });
  expect(await join(ada)).toMatchObject({ displayName: 'ada' });
});

test("after any edits, only the holder of a teacher's address has a way in as that teacher", () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(
        fc.tuple(
          fc.constantFrom('save', 'save', 'drop', 'load', 'inviteAll'),
          fc.constantFrom('ada', 'ben'),
          fc.array(
            fc.constantFrom(
              undefined,
              'a@example.org',
              'A@example.org',
              'b@example.org',
            ),
            { minLength: 2, maxLength: 2 },
          ),
        ),
        { minLength: 8 },
      ),
      async steps => {
        const school = await newSchool();
        const { admin, params, schoolId } = school;
        for (const [action, id, [ada, ben]] of steps) {
          const step =
            action === 'load'
              ? school.load({ ada, ben })
              : school[action](id, ada);
          await step.catch(({ message }) =>
            expect(message).toContain('already has this address'),
          );
          const { teachers } = await loadSchool(db, schoolId);
          const rightful = [
            [null, admin.email],
            ...teachers.map(({ name, email }) => [name, email?.toLowerCase()]),
          ];
          for (const { teacherName, email } of await admin.call(listMembers, {
            params,
          })) {
            expect(rightful).toContainEqual([teacherName, email]);
          }
        }
      },
    ),
    { seed: 7, numRuns: 15 },
  ));
