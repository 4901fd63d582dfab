import { lazy } from 'react';
import type { Feature } from '../../navigation/feature';

export const generate: Feature = {
  screens: {
    Generate: lazy(() => import('./GenerateScreen')),
    SchoolFile: lazy(() => import('./file/SchoolFileScreen')),
  },
};
