import { lazy } from 'react';
import type { Feature } from '../../navigation/feature';

export const auth: Feature = {
  screens: {
    SignIn: lazy(() => import('./SignInScreen')),
    ChooseRole: lazy(() => import('./ChooseRoleScreen')),
  },
};
