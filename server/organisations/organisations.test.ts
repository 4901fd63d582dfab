import {
  createSchool,
  getAnalytics,
  inviteAdmin,
  listSchoolAdmins,
  listSchools,
  listTimezones,
  withdrawAdminInvite,
} from '@chalkweek/contract/api/organisations';
import { readLink } from '@chalkweek/contract/api/auth';
import { inviteMember, listMembers } from '@chalkweek/contract/api/team';
import { expect, test } from 'vitest';
import {
  accountsSuite,
  newAddress,
  rolesOf,
} from '../accounts/test/accountsSuite';
import { addOrganisation } from '../test/records';

const { anonymous, db, join, make, tokenSentTo } = await accountsSuite();

async function newOrganisation() {
  const orgId = await addOrganisation(db, 'Coast Trust');
  return {
    params: { orgId },
    orgAdmin: await make.user([{ role: 'org_admin', orgId }]),
  };
}
const harbour = { name: 'Harbour School', timezone: 'Asia/Kolkata' };

test('a new school is listed, and its admin joins by the e-mailed invite', async () => {
  const { orgAdmin, params } = await newOrganisation();
  expect(await orgAdmin.call(listSchools, { params })).toEqual([]);
  expect(await orgAdmin.call(getAnalytics, { params })).toEqual({
    mondays: [],
    schools: [],
  });

  const adminEmail = newAddress();
  const { id } = await orgAdmin.call(createSchool, {
    params,
    body: { ...harbour, adminEmail },
  });
  expect(await orgAdmin.call(listSchools, { params })).toMatchObject([
    { id, ...harbour, utilisation: null },
  ]);
  expect(await rolesOf(await join(adminEmail))).toEqual(['school_admin']);
});

test('the same school asked for several times at once is made once', async () => {
  const { orgAdmin, params } = await newOrganisation();
  const answers = await Promise.all(
    ['Harbour School', 'harbour school', ' Harbour School'].map(name =>
      orgAdmin.send(createSchool, { params, body: { ...harbour, name } }),
    ),
  );
  expect(answers.map(({ statusCode }) => statusCode).sort()).toEqual([
    200, 422, 422,
  ]);
});

test.each([
  { timezone: 'Mars/Olympus' },
  { timezone: '+01:00' },
  { timezone: 'IST' },
  { name: ' ' },
  { adminEmail: 'dana' },
])('a school with %o is refused beside that field', async fault => {
  const { orgAdmin, params } = await newOrganisation();
  const refusal = await orgAdmin.send(createSchool, {
    params,
    body: { ...harbour, ...fault },
  });
  expect(Object.keys(refusal.json().fields)).toEqual(Object.keys(fault));
  expect(await orgAdmin.call(listSchools, { params })).toEqual([]);
});

test('a time zone can be found by its country', async () => {
  expect(await (await make.user()).call(listTimezones)).toContainEqual({
    name: 'Asia/Kolkata',
    countries: ['India'],
  });
});

test("a withdrawn invite's link is dead", async () => {
  const { orgAdmin, params } = await make.emptySchool();
  const email = newAddress();
  await orgAdmin.call(inviteAdmin, { params, body: { email } });
  const token = await tokenSentTo(email);
  const invited = (await orgAdmin.call(listSchoolAdmins, { params })).find(
    admin => admin.email === email,
  );
  expect(invited.displayName).toBeNull();

  await orgAdmin.call(withdrawAdminInvite, {
    params: { membershipId: invited.id },
  });
  expect((await anonymous.send(readLink, { body: { token } })).statusCode).toBe(
    410,
  );
  expect(await orgAdmin.call(listSchoolAdmins, { params })).toMatchObject([
    { displayName: 'Dana Whitfield' },
  ]);
});

test("an organisation admin leaves the rest of a school's team alone", async () => {
  const { admin, orgAdmin, params } = await make.school();
  await admin.call(inviteMember, {
    params,
    body: { role: 'teacher', teacherId: 't2', email: newAddress() },
  });
  const team = await admin.call(listMembers, { params });
  for (const { id, role } of team) {
    const refusal = await orgAdmin.send(withdrawAdminInvite, {
      params: { membershipId: id },
    });
    expect(refusal.statusCode).toBe(role === 'teacher' ? 403 : 409);
  }
  expect(
    (await orgAdmin.send(inviteAdmin, { params, body: { email: admin.email } }))
      .statusCode,
  ).toBe(422);
  expect(await admin.call(listMembers, { params })).toEqual(team);
});
