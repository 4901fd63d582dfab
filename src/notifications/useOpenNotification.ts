import type { NotificationLink } from '@chalkweek/contract/api/notifications';
import { useMarkRead } from '../api/notifications';
import { useOpenInSchool } from '../navigation/useOpenInSchool';
import { useSession } from '../session/useSession';
import { NOTIFICATION_KINDS } from './kinds';

/** Marks a notification as read, and opens what it is about in its own school and role. */
export function useOpenNotification() {
  const { memberships } = useSession();
  const openInSchool = useOpenInSchool();
  const { mutate: markRead } = useMarkRead();
  return ({ id, schoolId, role, type, refId }: NotificationLink) => {
    const held = memberships.find(each => each.schoolId === schoolId);
    const { forTeacher, forAdmin } = NOTIFICATION_KINDS[type];
    const targetOf = (role ?? held?.role) === 'teacher' ? forTeacher : forAdmin;
    markRead({ body: { ids: [id] } });
    openInSchool(schoolId, ...targetOf(refId));
  };
}
