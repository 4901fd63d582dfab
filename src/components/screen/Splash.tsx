import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { colours } from '../../theme/tokens';
import { Column } from '../layout';
import { Mark } from '../Mark';

export function Splash() {
  const { t } = useTranslation();
  return (
    <Column grow align="center" justify="center" gap="lg">
      <Mark size={64} />
      <ActivityIndicator
        aria-label={t('common.loading')}
        color={colours.primary}
      />
    </Column>
  );
}
