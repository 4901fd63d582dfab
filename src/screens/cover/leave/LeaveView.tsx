import type { Leave } from '@chalkweek/contract/api/leave';
import { useTranslation } from 'react-i18next';
import { useLeave } from '../../../api/leave';
import { Section } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { LeaveCard } from './LeaveCard';

const GROUPS = [
  { status: 'requested', title: 'requests', none: 'noRequests' },
  { status: 'approved', title: 'coming', none: 'noneComing' },
] as const;

interface Props {
  leave: Leave[];
  /** What a notification led to. It stands first, even if it is over or cancelled. */
  linkedId?: string;
}

export function LeaveView({ leave, linkedId }: Props) {
  const { t } = useTranslation();
  const linked = useLeave(linkedId).data;
  return (
    <>
      {linked && <LeaveCard withName isLinked leave={linked} />}
      {GROUPS.map(({ status, title, none }) => {
        const group = leave.filter(each => each.status === status);
        const others = group.filter(({ id }) => id !== linked?.id);
        return (
          (group.length === 0 || others.length > 0) && (
            <Section key={status} title={t(`cover.leave.${title}`)}>
              {group.length === 0 && (
                <Text muted>{t(`cover.leave.${none}`)}</Text>
              )}
              {others.map(each => (
                <LeaveCard key={each.id} withName leave={each} />
              ))}
            </Section>
          )
        );
      })}
    </>
  );
}
