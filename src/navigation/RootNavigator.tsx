import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useIsRestoring } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Splash } from '../components/screen/Splash';
import { useIsWide } from '../hooks/useIsWide';
import { MembershipContext, useSession } from '../session/useSession';
import { colours, sizes } from '../theme/tokens';
import { noteCurrentScreen, useCurrentScreen } from './currentScreen';
import { HomeNavigator } from './HomeNavigator';
import { linking } from './linking';
import { Menu } from './Menu';
import { navigationRef, openWaitingScreens } from './navigationRef';
import { FEATURES } from './registry';
import { isSection, ROUTES, SCREEN_NAMES } from './routes';
import { ScreenHost } from './ScreenHost';
import { useKeepPlaceOnExpiry } from './useKeepPlaceOnExpiry';

const Stack = createNativeStackNavigator();
const theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colours.page },
};

export function RootNavigator() {
  const { t } = useTranslation();
  const { status, membership } = useSession();
  const isRestoring = useIsRestoring();
  const isWide = useIsWide();
  const current = useCurrentScreen();
  useKeepPlaceOnExpiry();
  if (status === 'starting' || isRestoring) {
    return <Splash />;
  }

  const isEntry = current !== undefined && ROUTES[current].kind === 'entry';
  const title =
    current && (membership || isEntry)
      ? t('common.windowTitle', { screen: t(`common.screens.${current}`) })
      : t('common.appName');
  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      theme={theme}
      fallback={<Splash />}
      documentTitle={{ formatter: () => title }}
      onStateChange={noteCurrentScreen}
      onReady={() => {
        noteCurrentScreen();
        openWaitingScreens();
      }}
    >
      <View style={styles.window}>
        {membership && (
          <MembershipContext key={membership.id} value={membership}>
            {FEATURES.map(
              ({ Background }, index) =>
                Background && <Background key={index} />,
            )}
            {isWide && !isEntry && (
              <View style={styles.sidebar}>
                <Menu />
              </View>
            )}
          </MembershipContext>
        )}
        <View style={styles.screens}>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Home" component={HomeNavigator} />
            {SCREEN_NAMES.filter(name => !isSection(name)).map(name => (
              <Stack.Screen key={name} name={name} component={ScreenHost} />
            ))}
          </Stack.Navigator>
        </View>
      </View>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, flexDirection: 'row' },
  sidebar: {
    width: sizes.sidebar,
    borderRightWidth: 1,
    borderColor: colours.border,
  },
  screens: { flex: 1, overflow: 'hidden' },
});
