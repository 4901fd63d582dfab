import { lazy } from 'react';
import { LeaveQueueSender } from '../../api/useLeaveQueue';
import type { Feature } from '../../navigation/feature';

export const cover: Feature = {
  screens: {
    Cover: lazy(() => import('./CoverScreen')),
    MyTimetable: lazy(() => import('../teacher/MyTimetableScreen')),
    MySubstitutions: lazy(() => import('../teacher/MySubstitutionsScreen')),
    MyLeave: lazy(() => import('../teacher/MyLeaveScreen')),
  },
  Background: LeaveQueueSender,
};
