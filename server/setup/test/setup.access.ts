import {
  assignDay,
  copyRequirements,
  getSetup,
  resources,
} from '@chalkweek/contract/api/setup';
import { ROW_LISTS } from '@chalkweek/contract/school';
import type { AccessRow } from '../../test/accessTable';
import type { TestSchool } from '../../test/builders';
import { NEW_ROWS } from './newRows';

const readers: AccessRow['allowed'] = ['school_admin', 'org_admin'];
const editors: AccessRow['allowed'] = ['school_admin'];

export const rows: AccessRow[] = [
  { endpoint: getSetup, allowed: readers, input: ({ params }) => ({ params }) },
  {
    endpoint: assignDay,
    allowed: editors,
    input: ({ params }) => ({
      params,
      body: { weekday: 6, templateId: 'day' },
    }),
  },
  {
    endpoint: copyRequirements,
    allowed: editors,
    input: ({ schoolId }) => ({
      params: { schoolId, id: '9a' },
      body: { classIds: ['9b'], keepTeachers: true },
    }),
  },
  ...ROW_LISTS.flatMap((name): AccessRow[] => {
    const { list, create, update, remove } = resources[name];
    const body = NEW_ROWS[name];
    async function added({ admin, params }: TestSchool) {
      const { id, updatedAt } = (
        await admin.send(create, { params, body })
      ).json();
      return { params: { ...params, id }, body: { ...body, updatedAt } };
    }
    return [
      { endpoint: list, allowed: readers, input: ({ params }) => ({ params }) },
      {
        endpoint: create,
        allowed: editors,
        input: ({ params }) => ({ params, body }),
      },
      { endpoint: update, allowed: editors, input: added },
      { endpoint: remove, allowed: editors, input: added },
    ];
  }),
];
