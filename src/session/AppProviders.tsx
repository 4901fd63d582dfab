import { i18n } from '@chalkweek/contract/words';
import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { type ReactNode, useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { AppState } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { createOfflineCache } from '../api/client/offlineCache';
import { createQueryClient } from '../api/client/queryClient';
import { hasStatus } from '../api/errors';
import { type Services, ServicesContext } from '../api/services';
import { Overlays } from '../components/overlays/Overlays';
import { createSessionStore } from './sessionStore';
import { SessionContext } from './useSession';

function assemble(services: Services) {
  const queryClient = createQueryClient(error => {
    if (hasStatus(error, 403)) {
      // The user's role may have changed.
      session.actions.sync();
    } else if (hasStatus(error, 'unreachable', 'timeout')) {
      NetInfo.refresh();
    }
  });
  const session = createSessionStore(services, () => queryClient.clear());
  return { services, queryClient, session, cache: createOfflineCache() };
}

export function AppProviders(props: {
  services: Services;
  children: ReactNode;
}) {
  const [{ services, queryClient, session, cache }] = useState(() =>
    assemble(props.services),
  );

  useEffect(() => {
    session.start();
    const syncIf = (isBack: boolean) => isBack && session.actions.sync();
    const stopFocus = focusManager.subscribe(syncIf);
    const stopOnline = onlineManager.subscribe(syncIf);
    const appState = AppState.addEventListener('change', status =>
      focusManager.setFocused(status === 'active'),
    );
    return () => {
      stopFocus();
      stopOnline();
      appState.remove();
    };
  }, [session]);

  return (
    <I18nextProvider i18n={i18n}>
      <ServicesContext value={services}>
        <SessionContext value={session}>
          <PersistQueryClientProvider
            client={queryClient}
            persistOptions={cache}
          >
            <SafeAreaProvider>
              {props.children}
              <Overlays />
            </SafeAreaProvider>
          </PersistQueryClientProvider>
        </SessionContext>
      </ServicesContext>
    </I18nextProvider>
  );
}
