import type { Publication } from '@chalkweek/contract/api/publishing';
import { listVersions } from '@chalkweek/contract/api/versions';
import type { TestSchool } from '../../test/builders';

export const on = (versionId: string, body?: Publication) => ({
  params: { versionId },
  body,
});

/** Oldest first. */
export const statusesOf = async ({ admin, params }: TestSchool) =>
  (await admin.call(listVersions, { params }))
    .map(({ status }) => status)
    .reverse();
