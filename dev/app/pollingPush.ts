import { listNotifications } from '@chalkweek/contract/api/notifications';
import { noop } from '@tanstack/react-query';
import { nanoid } from 'nanoid/non-secure';
import { POLL_MS } from '../../src/api/client/queryClient';
import type { Api } from '../../src/api/services';
import type {
  PushMessage,
  PushService,
} from '../../src/notifications/PushService';

type Listener = (message: PushMessage) => void;

/** Stands in for a push provider by polling the notification list while the app is open. */
export function createPollingPush(api: Api): PushService {
  const token = `polling-${nanoid()}`;
  const openListeners = new Set<Listener>();

  function showOutsideTheTab(message: PushMessage) {
    const shown = new Notification(message.title, { body: message.body });
    shown.onclick = () => {
      window.focus();
      openListeners.forEach(listener => listener(message));
    };
  }

  return {
    requestPermission: async () =>
      (await Notification.requestPermission()) === 'granted',
    getToken: async () => token,

    onMessage(listener) {
      let known: Set<string> | undefined;
      async function poll() {
        const latest = await api.call(listNotifications, {});
        const fresh = latest.filter(
          ({ id, read }) => !read && known?.has(id) === false,
        );
        known = new Set(latest.map(({ id }) => id));
        for (const {
          title,
          body,
          id,
          schoolId,
          role,
          type,
          refId,
        } of fresh.reverse()) {
          const data = { id, schoolId, type, refId, ...(role && { role }) };
          (document.hidden ? showOutsideTheTab : listener)({
            title,
            body,
            data,
          });
        }
      }
      poll().catch(noop);
      const timer = setInterval(() => poll().catch(noop), POLL_MS);
      return () => clearInterval(timer);
    },

    onOpen(listener) {
      openListeners.add(listener);
      return () => openListeners.delete(listener);
    },
  };
}
