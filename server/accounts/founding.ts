import { t } from '@chalkweek/contract/words';
import { eq, sql } from 'drizzle-orm';
import type { Transaction } from '../db/database';
import { conflict } from '../http/refusal';
import { organisations } from '../organisations/tables';
import { invite } from './invites';

interface Order {
  name: string;
  email: string;
  /** Two customers may have one name, so joining an organisation is never assumed. */
  existing?: boolean;
}

/** Gives whether an invite goes out, which it does not to someone who is an admin already. */
export async function inviteOrganisationAdmin(
  tx: Transaction,
  { name, email, existing }: Order,
) {
  await tx.execute(
    sql`lock table ${organisations} in share row exclusive mode`,
  );
  const [known] = await tx
    .select()
    .from(organisations)
    .where(eq(organisations.name, name));
  if (known && !existing) throw conflict(t('accounts.command.taken', { name }));
  if (existing && !known)
    throw conflict(t('accounts.command.unknown', { name }));
  const { id } =
    known ?? (await tx.insert(organisations).values({ name }).returning())[0];
  return (await invite(tx, { role: 'org_admin', orgId: id }, [{ email }])) > 0;
}
