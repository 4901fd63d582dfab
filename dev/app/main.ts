import { createServices } from '../../src/api/createServices';
import { mountApp } from '../../web/mountApp';
import { createPollingPush } from './pollingPush';

const services = createServices();

mountApp({ ...services, push: createPollingPush(services.api) });
