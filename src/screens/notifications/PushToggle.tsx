import { useTranslation } from 'react-i18next';
import { useServices } from '../../api/services';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { SwitchField } from '../../components/fields/SwitchField';
import {
  pushRefused,
  pushWanted,
  savePushWanted,
} from '../../notifications/pushSetting';
import { useStore } from '../../utils/store';

export function PushToggle() {
  const { t } = useTranslation();
  const { push } = useServices();
  const wanted = useStore(pushWanted);
  const isRefused = useStore(pushRefused);
  return (
    <Card>
      <SwitchField
        label={t('notifications.push.label')}
        hint={t(
          push ? 'notifications.push.hint' : 'notifications.push.missing',
        )}
        disabled={!push}
        value={push && wanted}
        onChange={savePushWanted}
      />
      {isRefused && (
        <Banner tone="warning" message={t('notifications.push.refused')} />
      )}
    </Card>
  );
}
