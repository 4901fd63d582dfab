import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  createDrawerNavigator,
  useDrawerStatus,
} from '@react-navigation/drawer';
import { Platform, StyleSheet } from 'react-native';
import { useIsWide } from '../hooks/useIsWide';
import { useMembership } from '../session/useSession';
import { colours } from '../theme/tokens';
import { Menu } from './Menu';
import { homeOf } from './menus';
import { RoleGate } from './RoleGate';
import { isSection, SCREEN_NAMES } from './routes';
import { ScreenHost } from './ScreenHost';
import { renderTabBar } from './TabBar';

const Drawer = createDrawerNavigator();
const Tabs = createBottomTabNavigator();

function TabNavigator() {
  return (
    <Tabs.Navigator
      initialRouteName={homeOf(useMembership().role)}
      backBehavior="fullHistory"
      tabBar={renderTabBar}
      screenOptions={{ headerShown: false }}
    >
      {SCREEN_NAMES.filter(isSection).map(name => (
        <Tabs.Screen key={name} name={name} component={ScreenHost} />
      ))}
    </Tabs.Navigator>
  );
}

function DrawerMenu() {
  // A browser's Tab key would wander through the links of a closed drawer.
  const isHidden = useDrawerStatus() === 'closed' && Platform.OS === 'web';
  return isHidden ? null : <Menu />;
}

const renderDrawerMenu = () => <DrawerMenu />;

/** The role's tabs inside its drawer. A wide window shows the same menu beside the whole stack instead. */
export function HomeNavigator() {
  const isWide = useIsWide();
  return (
    <RoleGate>
      <Drawer.Navigator
        drawerContent={renderDrawerMenu}
        screenOptions={{
          headerShown: false,
          drawerType: 'front',
          drawerStyle: styles.drawer,
          overlayColor: colours.scrim,
          swipeEnabled: !isWide,
        }}
      >
        <Drawer.Screen name="Tabs" component={TabNavigator} />
      </Drawer.Navigator>
    </RoleGate>
  );
}

const styles = StyleSheet.create({
  drawer: { width: 290, overflow: 'hidden' },
});
