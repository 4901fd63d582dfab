import { buildApp } from '../../server/app';
import {
  realServices,
  runProcess,
  settingsOrExit,
} from '../../server/entries/runProcess';
import { freePort } from '../../server/test/freePort';
import { databaseAdvice, LOCAL_DATABASE_URL } from '../../server/test/postgres';
import { startWorker } from '../../server/worker';
import { DEMO_PASSWORD, LOGINS } from './demo/logins';
import { ensureDatabase } from './ensureDatabase';
import { createOutbox, OUTBOX_PATH } from './outbox';
import { seed } from './seed';
import { serveWithVite } from './serveWithVite';

const { PORT = '3000' } = process.env;
const settings = settingsOrExit({
  DATABASE_URL: LOCAL_DATABASE_URL,
  HOST: '127.0.0.1',
  PORT,
  PUBLIC_URL: `http://localhost:${PORT}`,
  // Never used: the outbox takes the mail.
  SMTP_URL: 'smtp://localhost',
  MAIL_FROM: 'chalkweek@localhost',
  LOG_LEVEL: 'warn',
  ...process.env,
});

function giveUp(advice: string) {
  console.error(advice);
  process.exit(1);
}

const { databaseUrl, host, port } = settings;
await freePort(port, host).catch(error =>
  giveUp(`Port ${port} is not free (${error.code}): set PORT to another.`),
);
await ensureDatabase(databaseUrl).catch(error =>
  giveUp(databaseAdvice(databaseUrl, error)),
);

const outbox = createOutbox(console.log);
const services = { ...realServices(settings), mail: outbox.mailer };

await runProcess(services, async () => {
  await seed(services);
  const app = buildApp(services);
  outbox.servePage(app);
  const stopServing = await serveWithVite(app, settings);
  const worker = await startWorker(services);
  return async () => {
    await Promise.all([stopServing(), worker.stop()]);
  };
});

console.log(`
Chalkweek is at ${settings.publicUrl}
Its mail goes to ${settings.publicUrl}${OUTBOX_PATH}

Test logins, all with the password ${DEMO_PASSWORD}
${LOGINS.map(({ email, about }) => `  ${email.padEnd(30)}${about}`).join('\n')}
`);
