import { createServices } from '../src/api/createServices';
import { mountApp } from './mountApp';

mountApp(createServices());
