import './page.css';
import { createRoot } from 'react-dom/client';
import { enableScreens } from 'react-native-screens';
import { App } from '../App';
import type { Services } from '../src/api/services';

// Off by default in a browser, where the keyboard would then reach screens that are out of view.
enableScreens();

export function mountApp(services: Services) {
  createRoot(document.getElementById('root')!).render(<App {...services} />);
}
