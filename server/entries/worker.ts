import { constants, getPriority, setPriority } from 'node:os';
import { startWorker } from '../worker';
import { realServices, runProcess, settingsOrExit } from './runProcess';

// On a shared machine, a search gives way to the API and to PostgreSQL.
setPriority(Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL));

const services = realServices(settingsOrExit(process.env));

await runProcess(services, async () => (await startWorker(services)).stop);
services.log.info('The worker is ready');
