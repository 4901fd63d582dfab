import {
  countUnread,
  listNotifications,
  markRead,
} from '@chalkweek/contract/api/notifications';
import { getSchedule } from '@chalkweek/contract/api/schedule';
import { useMembership } from '../session/useSession';
import { useSchedule } from './schedule';
import { useApiMutation } from './useApiMutation';
import { useApiQuery } from './useApiQuery';

export const useNotifications = () =>
  useApiQuery(listNotifications, {}, { offline: true });

const unreadIn = ({ unread }: { unread: number }) => unread;

/** A teacher's count comes with their schedule, so that their app makes one request a poll. */
export function useUnreadCount() {
  const isTeacher = useMembership().role === 'teacher';
  const withSchedule = useSchedule(unreadIn);
  const alone = useApiQuery(countUnread, isTeacher ? null : {}, {
    select: unreadIn,
  });
  return withSchedule.data ?? alone.data ?? 0;
}

export const useMarkRead = () =>
  useApiMutation(markRead, {
    invalidates: [listNotifications, countUnread, getSchedule],
  });
