import type { NewSchool } from '@chalkweek/contract/api/organisations';
import { t } from '@chalkweek/contract/words';
import { and, eq, sql } from 'drizzle-orm';
import { inviteSchoolAdmin } from '../accounts/invites';
import type { Transaction } from '../db/database';
import { invalidFields } from '../http/refusal';
import { organisations, schools } from './tables';
import { isUsableZone } from './timezones';

export async function openSchool(
  tx: Transaction,
  orgId: string,
  { name, timezone, adminEmail }: NewSchool,
) {
  if (!isUsableZone(timezone))
    throw invalidFields({ timezone: t('schoolFile.timezone') });

  // A school cannot be deleted, so a request that is sent twice must not make two.
  await tx
    .select()
    .from(organisations)
    .where(eq(organisations.id, orgId))
    .for('no key update');
  const namesakes = await tx.$count(
    schools,
    and(eq(schools.orgId, orgId), sql`lower(${schools.name}) = lower(${name})`),
  );
  if (namesakes > 0)
    throw invalidFields({ name: t('organisation.refused.nameTaken') });

  const [school] = await tx
    .insert(schools)
    .values({ orgId, name, timezone })
    .returning();
  if (adminEmail) await inviteSchoolAdmin(tx, school, { email: adminEmail });
  return school;
}
