import { lazy } from 'react';
import type { Feature } from '../../navigation/feature';

const GridScreen = lazy(() => import('./GridScreen'));

export const timetable: Feature = {
  screens: { Grid: GridScreen, SchoolGrid: GridScreen },
};
