import {
  dropPushToken,
  notificationLinkSchema,
  savePushToken,
} from '@chalkweek/contract/api/notifications';
import { t } from '@chalkweek/contract/words';
import { noop, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { type Api, useServices } from '../api/services';
import { toast } from '../components/overlays/toast';
import { useOnline } from '../hooks/useOnline';
import { useStore } from '../utils/store';
import type { PushMessage, PushService } from './PushService';
import { loadPushWanted, pushRefused, pushWanted } from './pushSetting';
import { useOpenNotification } from './useOpenNotification';

async function syncToken(api: Api, push: PushService, wanted: boolean) {
  const allowed = wanted && (await push.requestPermission());
  pushRefused.set(wanted && !allowed);
  const token = allowed && (await push.getToken());
  await (token
    ? api.call(savePushToken, { body: { token } })
    : api.call(dropPushToken, {}));
}

/** Ties the build's push service, if it has one, to the server and the screens. */
export function PushBridge() {
  const { api, push } = useServices();
  const queryClient = useQueryClient();
  const openNotification = useOpenNotification();
  const wanted = useStore(pushWanted);
  const isOnline = useOnline();

  const open = useEffectEvent(({ data }: PushMessage) => {
    const link = notificationLinkSchema.safeParse(data);
    if (link.success) {
      openNotification(link.data);
    }
  });

  useEffect(() => {
    loadPushWanted();
  }, []);

  useEffect(() => {
    if (push && wanted !== undefined) {
      // A token that cannot be sent now goes on the next connection or start.
      syncToken(api, push, wanted).catch(noop);
    }
  }, [api, push, wanted, isOnline]);

  useEffect(() => push?.onOpen(message => open(message)), [push]);

  useEffect(() => {
    if (wanted) {
      return push?.onMessage(message => {
        queryClient.invalidateQueries();
        toast(message.title, {
          action: {
            label: t('notifications.open'),
            onPress: () => open(message),
          },
        });
      });
    }
  }, [push, wanted, queryClient]);

  return null;
}
