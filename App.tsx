import { StatusBar } from 'react-native';
import type { Services } from './src/api/services';
import { GestureRoot } from './src/components/GestureRoot';
import { RootNavigator } from './src/navigation/RootNavigator';
import { AppProviders } from './src/session/AppProviders';

export function App({ api, memberships, push }: Services) {
  return (
    <GestureRoot>
      <StatusBar barStyle="dark-content" />
      <AppProviders services={{ api, memberships, push }}>
        <RootNavigator />
      </AppProviders>
    </GestureRoot>
  );
}
