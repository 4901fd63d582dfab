import { and, eq, inArray } from 'drizzle-orm';
import { versions } from './tables';

export const isPublishedIn = (schoolIds: string[]) =>
  and(inArray(versions.schoolId, schoolIds), eq(versions.status, 'published'));
