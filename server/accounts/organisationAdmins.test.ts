import { expect, test } from 'vitest';
import { serverForSuite } from '../test/suite';
import { changeOrganisationAdmins } from './organisationAdmins';
import { rolesOf } from './test/accountsSuite';

const { db, make } = await serverForSuite();

test('the operator can remove any organisation admin but the last', async () => {
  const { orgId, orgAdmin, admin } = await make.school();
  const remove = ({ email }) =>
    db.transaction(tx =>
      changeOrganisationAdmins(tx, {
        name: 'Valley Trust',
        email,
        existing: true,
        remove: true,
      }),
    );
  await expect(remove(admin)).rejects.toThrow('is not an admin');
  await expect(remove(orgAdmin)).rejects.toThrow('is the last admin');

  const successor = await make.user([{ role: 'org_admin', orgId }]);
  await remove(orgAdmin);
  await expect(rolesOf(orgAdmin)).rejects.toThrow('401');
  expect(await rolesOf(successor)).toEqual(['org_admin']);
});
