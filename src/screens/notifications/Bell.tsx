import { useTranslation } from 'react-i18next';
import { useUnreadCount } from '../../api/notifications';
import { IconButton } from '../../components/IconButton';
import { openScreen } from '../../navigation/navigationRef';

export function Bell() {
  const { t } = useTranslation();
  const count = useUnreadCount();
  return (
    <IconButton
      icon="bell-outline"
      label={t('notifications.bell', { count })}
      count={count}
      onPress={() => openScreen('Notifications')}
    />
  );
}
