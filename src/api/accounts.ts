import {
  acceptInvite,
  readLink,
  requestMagicLink,
  requestPasswordReset,
} from '@chalkweek/contract/api/auth';
import { updateProfile } from '@chalkweek/contract/api/me';
import { useSession } from '../session/useSession';
import { useApiMutation } from './useApiMutation';
import { useApiQuery } from './useApiQuery';

const LINK_REQUESTS = { magic: requestMagicLink, reset: requestPasswordReset };
export type LinkKind = keyof typeof LINK_REQUESTS;

export const useRequestLink = (kind: LinkKind) =>
  useApiMutation(LINK_REQUESTS[kind], { invalidates: [] });

/** The answer outlasts the clearing of the cache as one user gives way to the next. */
export const useLink = (token: string) =>
  useApiQuery(
    readLink,
    { body: { token } },
    { pollMs: false, keepPrevious: true },
  );

export const useAcceptInvite = () =>
  useApiMutation(acceptInvite, { invalidates: [] });

export const useUpdateProfile = () =>
  useApiMutation(updateProfile, { onSuccess: useSession().setProfile });
