import type { Session } from '@chalkweek/contract/api/auth';
import type { Membership, Profile } from '@chalkweek/contract/api/me';
import type { Endpoint, InputOf, ReplyOf } from '@chalkweek/contract/endpoint';
import { createContext, use } from 'react';
import type { PushService } from '../notifications/PushService';

export interface Api {
  /** Fails with an `ApiError`. */
  call<E extends Endpoint>(endpoint: E, input: InputOf<E>): Promise<ReplyOf<E>>;
  /** Makes later calls as the user who has just signed in. */
  startSession(session: Session): Promise<void>;
  /** Picks up this device's sign-in, provided that it is `userId`'s where one is given. */
  resumeSession(userId?: string): Promise<Profile>;
  /** Stops calling as the user at once, then ends the sign-in on the server. */
  endSession(): Promise<void>;
  /** The server no longer accepts the sign-in. */
  onSessionLost(listener: () => void): void;
}

export interface MembershipService {
  list(): Promise<Membership[]>;
}

export interface Services {
  api: Api;
  memberships: MembershipService;
  /** Left out in a build that has no push provider. */
  push?: PushService;
}

export const ServicesContext = createContext<Services | null>(null);

export const useServices = () => use(ServicesContext)!;
