import { requestLeave } from '@chalkweek/contract/api/leave';
import { datesText } from '@chalkweek/contract/coverPhrases';
import { t } from '@chalkweek/contract/words';
import { onlineManager, useQueryClient } from '@tanstack/react-query';
import { use, useEffect } from 'react';
import { toast, toastError } from '../components/overlays/toast';
import { SessionContext, useSession } from '../session/useSession';
import { createLeaveQueue, type QueuedLeave } from './client/leaveQueue';
import { POLL_MS } from './client/queryClient';
import { ApiError } from './errors';
import { useServices } from './services';

const queues = new Map<string, ReturnType<typeof createLeaveQueue>>();

/** The signed-in user's own queue. */
export function useLeaveQueue() {
  const userId = useSession().user?.id ?? '';
  const queue = queues.get(userId) ?? createLeaveQueue(userId);
  queues.set(userId, queue);
  return queue;
}

function announce(answered: QueuedLeave[]) {
  const request = answered.find(({ refusal }) => refusal) ?? answered[0];
  const dates = datesText(request);
  if (request.refusal) {
    const reason = request.refusal;
    toast(t('cover.queue.refused', { dates, reason }), { isError: true });
  } else {
    toast(t('cover.queue.sent', { dates }));
  }
}

/** Sends queued leave requests on start, on reconnecting and with each poll. */
export function LeaveQueueSender() {
  const { api } = useServices();
  const session = use(SessionContext)!.state;
  const queryClient = useQueryClient();
  const userId = useSession().user?.id;
  const queue = useLeaveQueue();

  useEffect(() => {
    async function send({ schoolId, ...body }: QueuedLeave) {
      if (session.get().account?.user.id !== userId) {
        throw new ApiError(401);
      }
      if (!onlineManager.isOnline()) {
        throw new ApiError('offline');
      }
      await api.call(requestLeave, { params: { schoolId }, body });
    }

    const flush = () =>
      queue.flush(send).then(answered => {
        if (answered.length > 0 && session.get().account?.user.id === userId) {
          queryClient.invalidateQueries();
          announce(answered);
        }
      }, toastError);

    flush();
    const timer = setInterval(flush, POLL_MS);
    const stopListening = onlineManager.subscribe(flush);
    return () => {
      clearInterval(timer);
      stopListening();
    };
  }, [api, session, queryClient, userId, queue]);

  return null;
}
