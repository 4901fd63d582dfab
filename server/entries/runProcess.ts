import closeWithGrace from 'close-with-grace';
import { systemClock } from '../clock';
import { openDatabase } from '../db/database';
import { migrateDatabase } from '../db/migrate';
import { createLog } from '../log';
import { smtpMailer } from '../mail/smtp';
import type { Services } from '../services';
import { readSettings, type Settings, SettingsError } from '../settings';

type Stop = () => Promise<void>;

export function settingsOrExit(env: NodeJS.ProcessEnv) {
  try {
    return readSettings(env);
  } catch (error) {
    if (!(error instanceof SettingsError)) throw error;
    console.error(
      `Chalkweek cannot start with these settings.\n${error.message}`,
    );
    process.exit(1);
  }
}

export function realServices(settings: Settings): Services {
  const log = createLog(settings.logLevel);
  return {
    settings,
    log,
    db: openDatabase(settings.databaseUrl, log),
    mail: smtpMailer(settings, log),
    clock: systemClock,
  };
}

/** Migrates, starts, and on a signal finishes the work in hand before it exits. */
export async function runProcess(
  services: Services,
  start: () => Promise<Stop>,
) {
  const { db, log } = services;
  try {
    await migrateDatabase(db);
    const stop = await start();
    closeWithGrace({ delay: 25_000, logger: false }, async ({ err }) => {
      if (err) log.fatal({ err }, 'Stopping after an unexpected error');
      await stop();
      await db.$client.end();
    });
  } catch (err) {
    log.fatal({ err }, 'Could not start');
    process.exit(1);
  }
}
