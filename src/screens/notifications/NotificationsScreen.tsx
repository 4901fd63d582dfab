import type { Notification } from '@chalkweek/contract/api/notifications';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useMarkRead,
  useNotifications,
  useUnreadCount,
} from '../../api/notifications';
import { Badge } from '../../components/Badge';
import { Column, Row } from '../../components/layout';
import { ListRow } from '../../components/lists/ListRow';
import { Screen } from '../../components/screen/Screen';
import { EmptyState } from '../../components/states/EmptyState';
import { Loaded } from '../../components/states/Loaded';
import { Text } from '../../components/Text';
import { useScreenParams } from '../../navigation/useScreenParams';
import { NOTIFICATION_KINDS } from '../../notifications/kinds';
import { useOpenNotification } from '../../notifications/useOpenNotification';
import { useSchoolId } from '../../session/useSession';
import { formatInstant } from '../../utils/dates';

function NotificationRow(props: { item: Notification; onPress: () => void }) {
  const { t } = useTranslation();
  const { type, title, body, read, createdAt, schoolId, schoolName } =
    props.item;
  const { icon, tone } = NOTIFICATION_KINDS[type];
  const isElsewhere = schoolId !== useSchoolId();
  return (
    <ListRow
      icon={icon}
      tone={read ? 'neutral' : tone}
      title={title}
      subtitle={body}
      onPress={props.onPress}
    >
      <Row wrap gap="xs">
        {!read && <Badge tone="primary" label={t('notifications.unread')} />}
        {isElsewhere && <Badge label={schoolName} />}
        <Text variant="fine" muted>
          {formatInstant(createdAt)}
        </Text>
      </Row>
    </ListRow>
  );
}

export default function NotificationsScreen() {
  const { t } = useTranslation();
  const [params, setParams] = useScreenParams<'Notifications'>();
  const query = useNotifications();
  const markRead = useMarkRead();
  const unread = useUnreadCount();
  const open = useOpenNotification();

  const linked = query.data?.find(({ refId }) => refId === params.open);
  const follow = useEffectEvent((item: Notification) => {
    setParams({ open: undefined });
    open(item);
  });
  useEffect(() => {
    if (linked) {
      follow(linked);
    }
  }, [linked]);

  return (
    <Screen
      actions={[
        unread > 0 && {
          icon: 'check-all',
          label: t('notifications.markAll'),
          onPress: () => markRead.run({ body: {} }),
        },
      ]}
    >
      <Loaded query={query}>
        {items =>
          items.length === 0 ? (
            <EmptyState
              icon="bell-outline"
              title={t('notifications.none')}
              message={t('notifications.noneHint')}
            />
          ) : (
            <Column>
              {items.map(item => (
                <NotificationRow
                  key={item.id}
                  item={item}
                  onPress={() => open(item)}
                />
              ))}
            </Column>
          )
        }
      </Loaded>
    </Screen>
  );
}
