import type { NotificationLink } from '@chalkweek/contract/api/notifications';
import type { IconName } from '../components/Icon';
import type { ScreenTarget } from '../navigation/routes';
import type { Tone } from '../theme/tokens';

interface Kind {
  icon: IconName;
  tone: Tone;
  forTeacher: (refId: string) => ScreenTarget;
  forAdmin: (refId: string) => ScreenTarget;
}

/** How each type of notification looks, and where it leads. */
export const NOTIFICATION_KINDS: Record<NotificationLink['type'], Kind> = {
  substitution: {
    icon: 'swap-horizontal',
    tone: 'warning',
    forTeacher: substitutionId => ['MySubstitutions', { substitutionId }],
    forAdmin: substitutionId => ['Cover', { substitutionId }],
  },
  leave: {
    icon: 'calendar-remove-outline',
    tone: 'info',
    forTeacher: leaveId => ['MyLeave', { leaveId }],
    forAdmin: leaveId => ['Cover', { leaveId }],
  },
  publish: {
    icon: 'calendar-check-outline',
    tone: 'primary',
    forTeacher: () => ['MyTimetable'],
    forAdmin: versionId => ['Grid', { versionId }],
  },
  invite: {
    icon: 'account-plus-outline',
    tone: 'success',
    forTeacher: () => ['MyTimetable'],
    forAdmin: () => ['Team'],
  },
};
