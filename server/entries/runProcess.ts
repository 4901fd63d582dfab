import closeWithGrace from 'close-with-grace';
import { systemClock } from '../clock';
import { openDatabase } from '../db/database';
import { migrateDatabase } from '../db/migrate';
import { createLog } from '../log';
import { smtpMailer } from '../mail/smtp';
import type { Services } from '../services';
import { readSettings, type Settings, SettingsError } from '../settings';

type Stop = () => Promise<void>;

const GRACE_MS = 25_000;
const STOP_SIGNALS = ['SIGINT', 'SIGTERM'] as const;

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

function stopGracefully({ db, log }: Services, stop: Stop) {
  const { close } = closeWithGrace(
    { delay: GRACE_MS, logger: log, skip: [...STOP_SIGNALS] },
    async ({ err }) => {
      if (err) log.fatal({ err }, 'Stopping after an unexpected error');
      else log.info('Stopping');
      await stop();
      await db.$client.end();
    },
  );
  // npm repeats a signal that its whole group got, and the library would exit at once on the second.
  let closing: unknown;
  for (const signal of STOP_SIGNALS)
    process.on(signal, () => (closing ??= close()));
}

/** Migrates, starts, and on a signal finishes the work in hand before it exits. */
export async function runProcess(
  services: Services,
  start: () => Promise<Stop>,
) {
  const { db, log } = services;
  try {
    await migrateDatabase(db);
    stopGracefully(services, await start());
  } catch (err) {
    log.fatal({ err }, 'Could not start');
    process.exit(1);
  }
}
