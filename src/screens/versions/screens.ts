import { lazy } from 'react';
import type { Feature } from '../../navigation/feature';

export const versions: Feature = {
  screens: {
    Versions: lazy(() => import('./VersionsScreen')),
  },
};
