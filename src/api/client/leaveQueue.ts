import { LEAVE_KINDS } from '@chalkweek/contract/api/leave';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { noop } from '@tanstack/react-query';
import * as z from 'zod';
import { createStore } from '../../utils/store';
import { hasStatus, messageOf } from '../errors';

/** A release that changes the stored shape takes the next version, and still reads this one. */
const keyOf = (userId: string) => `chalkweek.leaveQueue.v1.${userId}`;

// Spelt out apart from the API's schema, so that a new rule there cannot make a stored request unreadable.
const queuedSchema = z.object({
  requestKey: z.string(),
  schoolId: z.string(),
  teacherId: z.string(),
  startDate: z.string(),
  endDate: z.string(),
  slotIndexes: z.array(z.number()).nullable(),
  kind: z.enum(LEAVE_KINDS),
  reason: z.string(),
  /** Why the server refused it. It then stays until the teacher has seen that. */
  refusal: z.string().optional(),
});
export type QueuedLeave = z.infer<typeof queuedSchema>;

/** An answer that trying again would not change. */
export const isRefusal = (error: unknown) =>
  hasStatus(error, 400, 403, 404, 409, 422);

/** One user's unsent leave requests, oldest first. */
export function createLeaveQueue(userId: string) {
  const key = keyOf(userId);
  const requests = createStore<QueuedLeave[]>([]);
  let lastEdit: Promise<unknown> = Promise.resolve();
  let sending: Promise<QueuedLeave[]> | undefined;

  /** Starts from what is stored, which another browser tab may have changed. */
  function edit(change: (stored: QueuedLeave[]) => QueuedLeave[]) {
    const edited = lastEdit.then(async () => {
      const before = (await AsyncStorage.getItem(key)) ?? '[]';
      const next = change(z.array(queuedSchema).parse(JSON.parse(before)));
      const after = JSON.stringify(next);
      if (after !== before) {
        await AsyncStorage.setItem(key, after);
      }
      if (after !== JSON.stringify(requests.get())) {
        requests.set(next);
      }
      return next;
    });
    lastEdit = edited.catch(noop);
    return edited;
  }

  const reload = () => edit(stored => stored);

  const replace = ({ requestKey }: QueuedLeave, ...others: QueuedLeave[]) =>
    edit(stored =>
      stored.flatMap(each => (each.requestKey === requestKey ? others : each)),
    );

  async function sendInOrder(send: (request: QueuedLeave) => Promise<unknown>) {
    const answered: QueuedLeave[] = [];
    for (;;) {
      const request = (await reload()).find(({ refusal }) => !refusal);
      if (!request) {
        return answered;
      }
      try {
        await send(request);
        await replace(request);
        answered.push(request);
      } catch (error) {
        if (!isRefusal(error)) {
          return answered;
        }
        const refused = { ...request, refusal: messageOf(error) };
        await replace(request, refused);
        answered.push(refused);
      }
    }
  }

  return {
    requests,
    add: (request: QueuedLeave) => edit(stored => [...stored, request]),
    discard: (request: QueuedLeave) => replace(request),
    /** Stops at the first request that gets no answer, and gives those that got one. */
    flush: (send: Parameters<typeof sendInOrder>[0]) =>
      (sending ??= sendInOrder(send).finally(() => (sending = undefined))),
  };
}
