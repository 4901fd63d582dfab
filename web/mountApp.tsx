import './page.css';
import { createRoot } from 'react-dom/client';
import { App } from '../App';
import type { Services } from '../src/api/services';

export function mountApp(services: Services) {
  createRoot(document.getElementById('root')!).render(<App {...services} />);
}
