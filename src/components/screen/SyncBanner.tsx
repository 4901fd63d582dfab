import { notifyManager, useQueryClient } from '@tanstack/react-query';
import { useCallback, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { hasStatus } from '../../api/errors';
import { useOnline } from '../../hooks/useOnline';
import { formatInstant } from '../../utils/dates';
import { Banner } from '../Banner';

/** When the oldest data in view that cannot be refreshed was read. Infinity if there is none. */
function useStaleSince(isOnline: boolean) {
  const cache = useQueryClient().getQueryCache();
  const subscribe = useCallback(
    (onChange: () => void) =>
      cache.subscribe(notifyManager.batchCalls(onChange)),
    [cache],
  );
  return useSyncExternalStore(subscribe, () =>
    Math.min(
      ...cache
        .findAll({ type: 'active' })
        .map(({ state }) => state)
        .filter(
          ({ data, error }) =>
            data !== undefined && !hasStatus(error, 403, 404),
        )
        .filter(({ error }) => error || !isOnline)
        .map(({ dataUpdatedAt }) => dataUpdatedAt),
    ),
  );
}

export function SyncBanner() {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const isOnline = useOnline();
  const staleSince = useStaleSince(isOnline);
  const isStale = Number.isFinite(staleSince);
  if (isOnline && !isStale) {
    return null;
  }
  const retry = {
    label: t('common.retry'),
    onPress: () => queryClient.refetchQueries({ type: 'active' }),
  };
  return (
    <Banner
      tone="warning"
      icon="cloud-off-outline"
      title={t(isOnline ? 'common.sync.failed' : 'common.sync.offline')}
      message={
        isStale
          ? t('common.sync.lastSynced', { when: formatInstant(staleSince) })
          : undefined
      }
      action={isOnline ? retry : undefined}
      style={styles.strip}
    />
  );
}

const styles = StyleSheet.create({
  strip: { borderRadius: 0, borderWidth: 0, borderBottomWidth: 1 },
});
