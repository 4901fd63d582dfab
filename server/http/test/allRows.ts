import type { AccessRow } from '../../test/accessTable';

/** Every feature's rows of the role table. Between them they make a good call to each route. */
export const rows = Object.values(
  import.meta.glob<AccessRow[]>('../../*/test/*.access.ts', {
    eager: true,
    import: 'rows',
  }),
).flat();
