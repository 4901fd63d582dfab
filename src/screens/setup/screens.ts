import { lazy } from 'react';
import type { Feature } from '../../navigation/feature';

export const setup: Feature = {
  screens: {
    Timings: lazy(() => import('./timings/TimingsScreen')),
    Subjects: lazy(() => import('./subjects/SubjectsScreen')),
    Classes: lazy(() => import('./classes/ClassesScreen')),
    Rooms: lazy(() => import('./rooms/RoomsScreen')),
    Teachers: lazy(() => import('./teachers/TeachersScreen')),
    TeacherDetail: lazy(() => import('./teachers/TeacherDetailScreen')),
    Constraints: lazy(() => import('./constraints/ConstraintsScreen')),
  },
};
