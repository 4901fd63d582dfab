import { lazy } from 'react';
import type { Feature } from '../../navigation/feature';

export const dashboard: Feature = {
  screens: {
    Dashboard: lazy(() => import('./DashboardScreen')),
  },
};
