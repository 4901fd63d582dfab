import { lazy } from 'react';
import type { Feature } from '../../navigation/feature';
import { PushBridge } from '../../notifications/PushBridge';
import { Bell } from './Bell';

export const notifications: Feature = {
  screens: { Notifications: lazy(() => import('./NotificationsScreen')) },
  Bell,
  Background: PushBridge,
};
