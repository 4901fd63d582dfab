export interface PushMessage {
  title: string;
  body: string;
  /** The notification's `id`, `type`, `refId`, `schoolId` and any `role`, as push providers carry them. */
  data: Record<string, string>;
}

type Unsubscribe = () => void;

/** What the app needs from a push provider. */
export interface PushService {
  /** Whether the user allows notifications. */
  requestPermission(): Promise<boolean>;
  getToken(): Promise<string | null>;
  /** A message arrived while the app was open. */
  onMessage(listener: (message: PushMessage) => void): Unsubscribe;
  /** The user tapped a message. */
  onOpen(listener: (message: PushMessage) => void): Unsubscribe;
}
