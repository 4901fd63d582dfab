import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button } from '../components/Button';
import { Screen } from '../components/screen/Screen';
import { EmptyState } from '../components/states/EmptyState';
import { DeniedState, ErrorState } from '../components/states/ErrorState';
import { useSession } from '../session/useSession';
import { goHome, openScreen } from './navigationRef';

export function AccessDenied() {
  const { t } = useTranslation();
  const { memberships } = useSession();
  return (
    <Screen>
      <DeniedState>
        <Button label={t('common.goHome')} onPress={goHome} />
        {memberships.length > 1 && (
          <Button
            variant="secondary"
            label={t('signIn.picker.switch')}
            onPress={() => openScreen('ChooseRole')}
          />
        )}
      </DeniedState>
    </Screen>
  );
}

export function NotFound() {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon="compass-off-outline"
        title={t('common.notFound.title')}
        message={t('common.notFound.message')}
      >
        <Button label={t('common.goHome')} onPress={goHome} />
      </EmptyState>
    </Screen>
  );
}

export function Crashed({ error, resetErrorBoundary }: FallbackProps) {
  // A browser never asks twice for a script that failed to load, as after an upgrade.
  const retry = () =>
    Platform.OS === 'web' ? window.location.reload() : resetErrorBoundary();
  return <ErrorState error={error} onRetry={retry} />;
}
