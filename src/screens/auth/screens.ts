import { lazy } from 'react';
import type { Feature } from '../../navigation/feature';

const LinkScreen = lazy(() => import('./link/LinkScreen'));

export const auth: Feature = {
  screens: {
    SignIn: lazy(() => import('./SignInScreen')),
    RequestLink: lazy(() => import('./RequestLinkScreen')),
    ForgotPassword: lazy(() => import('./ForgotPasswordScreen')),
    MagicLink: LinkScreen,
    SetPassword: LinkScreen,
    ChooseRole: lazy(() => import('./ChooseRoleScreen')),
  },
};
