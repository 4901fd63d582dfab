import { lazy } from 'react';
import type { Feature } from '../../navigation/feature';

export const organisation: Feature = {
  screens: {
    Organisation: lazy(() => import('./OrganisationScreen')),
    SchoolDetail: lazy(() => import('./SchoolDetailScreen')),
    Analytics: lazy(() => import('./AnalyticsScreen')),
  },
};
