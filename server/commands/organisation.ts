import { emailSchema } from '@chalkweek/contract/api/auth';
import { displayNameSchema } from '@chalkweek/contract/api/me';
import { installFieldErrors } from '@chalkweek/contract/fieldErrors';
import { t } from '@chalkweek/contract/words';
import { Command, InvalidArgumentError, Option } from 'commander';
import type * as z from 'zod';
import {
  type AdminOrder,
  changeOrganisationAdmins,
} from '../accounts/organisationAdmins';
import { migrateDatabase } from '../db/migrate';
import { realServices, settingsOrExit } from '../entries/runProcess';
import { Refusal } from '../http/refusal';

const parsedBy = (schema: z.ZodType<string>) => (text: string) => {
  const { data, error } = schema.safeParse(text);
  if (error) throw new InvalidArgumentError(error.issues[0].message);
  return data;
};

async function run(name: string, email: string, flags: Partial<AdminOrder>) {
  const { db, log } = realServices(settingsOrExit(process.env));
  try {
    await migrateDatabase(db);
    const order = { name, email, ...flags };
    console.log(
      await db.transaction(tx => changeOrganisationAdmins(tx, order)),
    );
  } catch (err) {
    if (err instanceof Refusal) console.error(err.message);
    else log.fatal({ err }, 'Nothing was saved');
    process.exitCode = 1;
  } finally {
    await db.$client.end();
  }
}

installFieldErrors();
await new Command('organisation')
  .description(t('accounts.command.about'))
  .argument('<name>', t('accounts.command.name'), parsedBy(displayNameSchema))
  .argument('<email>', t('accounts.command.email'), parsedBy(emailSchema))
  .option('--existing', t('accounts.command.existing'))
  .addOption(
    new Option('--remove', t('accounts.command.remove')).implies({
      existing: true,
    }),
  )
  .action(run)
  .parseAsync();
