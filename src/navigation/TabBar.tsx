import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../components/Icon';
import { Tappable } from '../components/Tappable';
import { Text } from '../components/Text';
import { useIsWide } from '../hooks/useIsWide';
import { useMembership } from '../session/useSession';
import { colours, radii, space } from '../theme/tokens';
import { TABS } from './menus';
import { openScreen } from './navigationRef';
import { ROUTES } from './routes';

function TabBar({ state, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const { role } = useMembership();
  if (useIsWide()) {
    return null;
  }
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS[role].map(name => {
        const selected = state.routes[state.index].name === name;
        const colour = selected ? colours.primary : colours.muted;
        return (
          <Tappable
            key={name}
            role="tab"
            aria-selected={selected}
            onPress={() => openScreen(name)}
            style={styles.tab}
          >
            <View style={[styles.pill, selected && styles.selected]}>
              <Icon name={ROUTES[name].icon} size={22} colour={colour} />
            </View>
            <Text
              variant="small"
              colour={colour}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
            >
              {t(`common.tabs.${name}`)}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

export const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    backgroundColor: colours.card,
    borderTopWidth: 1,
    borderColor: colours.border,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: space.xs,
    borderRadius: radii.sm,
  },
  pill: {
    paddingHorizontal: space.lg,
    paddingVertical: 4,
    borderRadius: radii.pill,
    backgroundColor: colours.card,
  },
  selected: { backgroundColor: colours.tint },
});
