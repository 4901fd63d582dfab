import {
  getSetup,
  resources,
  type RowList,
} from '@chalkweek/contract/api/setup';
import type { TestSchool } from '../../test/builders';

/** A school whose admin reads, adds, edits and deletes rows as the app does. */
export function editing(school: TestSchool) {
  const { admin, params } = school;
  const read = () => admin.call(getSetup, { params });
  const row = async (list: RowList, id: string) =>
    (await read())[list].find(own => own.id === id);
  return {
    ...school,
    read,
    row,
    add: (list: RowList, body: object) =>
      admin.send(resources[list].create, { params, body }),
    edit: async (list: RowList, id: string, changes: object) =>
      admin.send(resources[list].update, {
        params: { ...params, id },
        body: { ...(await row(list, id)), ...changes },
      }),
    remove: (list: RowList, id: string) =>
      admin.send(resources[list].remove, { params: { ...params, id } }),
  };
}
