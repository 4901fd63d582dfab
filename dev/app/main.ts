import { createServices } from '../../src/api/createServices';
import { mountApp } from '../../web/mountApp';

mountApp(createServices());
