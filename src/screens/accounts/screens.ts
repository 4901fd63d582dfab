import { lazy } from 'react';
import type { Feature } from '../../navigation/feature';

export const accounts: Feature = {
  screens: {
    Team: lazy(() => import('./TeamScreen')),
    Profile: lazy(() => import('./ProfileScreen')),
  },
};
