import { startWorker } from '../worker';
import { realServices, runProcess, settingsOrExit } from './runProcess';

const services = realServices(settingsOrExit(process.env));

await runProcess(services, async () => (await startWorker(services)).stop);
services.log.info('The worker is ready');
