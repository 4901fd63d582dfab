import { type ComponentType, createContext, use } from 'react';
import type { ScreenName } from './routes';

export interface ScreenInfo {
  name?: ScreenName;
  /** False while another screen covers this one. */
  inView: boolean;
  schoolId?: string;
  openMenu?: () => void;
  goBack?: () => void;
  Bell?: ComponentType;
}

/** What the shared parts need to know of the screen around them. */
export const ScreenInfoContext = createContext<ScreenInfo>({ inView: true });

export const useScreenInfo = () => use(ScreenInfoContext);
