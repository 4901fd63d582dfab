import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { hasStatus, messageOf } from '../../api/errors';
import { Button } from '../Button';
import { EmptyState } from './EmptyState';

export function DeniedState({ children }: { children?: ReactNode }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="lock-outline"
      tone="danger"
      title={t('common.denied.title')}
      message={t('common.denied.message')}
    >
      {children}
    </EmptyState>
  );
}

export function ErrorState({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => void;
}) {
  const { t } = useTranslation();
  if (hasStatus(error, 403)) {
    return <DeniedState />;
  }
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={t('common.errors.title')}
      message={messageOf(error)}
    >
      <Button
        icon="refresh"
        label={t('common.retry')}
        onPress={() => onRetry()}
      />
    </EmptyState>
  );
}
