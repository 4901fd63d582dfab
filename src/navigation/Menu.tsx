import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button } from '../components/Button';
import { Icon } from '../components/Icon';
import { IconButton } from '../components/IconButton';
import { Column, Row } from '../components/layout';
import { Mark } from '../components/Mark';
import { Tappable } from '../components/Tappable';
import { Text } from '../components/Text';
import { useMembership, useSession } from '../session/useSession';
import { useSignOut } from '../session/useSignOut';
import { colours, radii, sizes, space } from '../theme/tokens';
import { useCurrentScreen } from './currentScreen';
import { linkTo } from './linkTo';
import { menuOf } from './menus';
import { openScreen } from './navigationRef';
import { ROUTES, type SectionName } from './routes';

function MenuItem({ name }: { name: SectionName }) {
  const { t } = useTranslation();
  const { icon, path } = ROUTES[name];
  const current = useCurrentScreen();
  // A page's address begins with its section's.
  const isCurrent = current && ROUTES[current].path.split('/')[0] === path;
  return (
    <Tappable
      {...linkTo(name)}
      aria-current={isCurrent ? 'page' : undefined}
      style={[styles.item, isCurrent && styles.current]}
    >
      <Icon name={icon} colour={isCurrent ? colours.primary : colours.muted} />
      <Text
        grow
        variant={isCurrent ? 'strong' : 'body'}
        tone={isCurrent ? 'primary' : undefined}
      >
        {t(`common.screens.${name}`)}
      </Text>
    </Tappable>
  );
}

/** All that the role can open: the drawer on a phone, and the sidebar at a desk. */
export function Menu() {
  const { t } = useTranslation();
  const { role, schoolName, orgName } = useMembership();
  const { memberships } = useSession();
  const signOut = useSignOut();
  return (
    <SafeAreaView
      role="navigation"
      aria-label={t('common.menu.title')}
      edges={['top', 'bottom', 'left']}
      style={styles.menu}
    >
      <Row style={styles.head}>
        <Mark size={38} />
        <Column grow gap="none">
          <Text variant="strong" numberOfLines={2}>
            {schoolName ?? orgName}
          </Text>
          <Text variant="caption" muted numberOfLines={1}>
            {t(`common.roles.${role}`)}
          </Text>
        </Column>
        {memberships.length > 1 && (
          <IconButton
            plain
            icon="unfold-more-horizontal"
            label={t('signIn.picker.switch')}
            onPress={() => openScreen('ChooseRole')}
          />
        )}
      </Row>
      <ScrollView contentContainerStyle={styles.items}>
        {menuOf(role).map(({ heading, sections }) => (
          <View key={sections[0]}>
            {heading && (
              <Text variant="small" muted style={styles.heading}>
                {t(`common.menu.${heading}`)}
              </Text>
            )}
            {sections.map(name => (
              <MenuItem key={name} name={name} />
            ))}
          </View>
        ))}
      </ScrollView>
      <Row gap="xs" style={styles.foot}>
        <Column grow>
          <MenuItem name="Profile" />
        </Column>
        <Button
          variant="text"
          tone="neutral"
          label={t('signIn.signOut.action')}
          onPress={signOut}
        />
      </Row>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  menu: { flex: 1, backgroundColor: colours.card },
  head: {
    minHeight: sizes.topBar,
    paddingLeft: space.md,
    paddingRight: space.xs,
    borderBottomWidth: 1,
    borderColor: colours.border,
  },
  foot: {
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderTopWidth: 1,
    borderColor: colours.border,
  },
  items: { padding: space.sm },
  heading: {
    paddingHorizontal: space.sm,
    paddingTop: space.sm,
    paddingBottom: 2,
  },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.sm,
    borderRadius: radii.sm,
    backgroundColor: colours.card,
  },
  current: { backgroundColor: colours.tint },
});
