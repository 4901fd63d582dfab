import type { ComponentType } from 'react';
import type { ScreenName } from './routes';

/** What a folder under screens/ gives to the app. */
export interface Feature {
  /** Each is `lazy`, so that a browser loads only the screens that its user opens. */
  screens: Partial<Record<ScreenName, ComponentType>>;
  /** Ends the top bar, for the roles that have Notifications. */
  Bell?: ComponentType;
  /** Mounted once while a role is in use, for work that outlives a screen. */
  Background?: ComponentType;
}
