import { importSheet, previewSheet } from '@chalkweek/contract/api/sheet';
import type { AccessRow } from '../../test/accessTable';

const file = btoa('Class,Subject,Periods per week\n9A,Art,2');

export const rows: AccessRow[] = [previewSheet, importSheet].map(endpoint => ({
  endpoint,
  allowed: ['school_admin'],
  input: ({ params }) => ({ params, body: { file } }),
}));
