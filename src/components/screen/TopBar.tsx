import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsWide } from '../../hooks/useIsWide';
import { useScreenInfo } from '../../navigation/screenInfo';
import { colours, sizes, space } from '../../theme/tokens';
import { Button } from '../Button';
import type { IconName } from '../Icon';
import { IconButton } from '../IconButton';
import { Column, Row } from '../layout';
import { Text } from '../Text';

interface Action {
  icon: IconName;
  label: string;
  onPress: () => void;
  disabled?: boolean;
  /** The screen's main action. */
  primary?: boolean;
}

export interface TopBarProps {
  /** The screen's name by default. */
  title?: string;
  subtitle?: string;
  /** Round icons on a phone, which has room for two, and labelled buttons at a desk. */
  actions?: (Action | false | undefined)[];
}

export function TopBar({ title, subtitle, actions = [] }: TopBarProps) {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const { name, openMenu, goBack, Bell } = useScreenInfo();
  const isWide = useIsWide();
  const heading = title ?? (name && t(`common.screens.${name}`));
  return (
    <Row
      style={[
        styles.bar,
        isWide && styles.wide,
        { minHeight: top + sizes.topBar, paddingTop: top + space.xs },
      ]}
    >
      {goBack && (
        <IconButton
          icon="arrow-left"
          label={t('common.back')}
          onPress={goBack}
        />
      )}
      {openMenu && !isWide && (
        <IconButton
          icon="menu"
          label={t('common.menu.open')}
          onPress={openMenu}
        />
      )}
      <Column grow gap="none">
        <Text
          variant="title"
          level={1}
          numberOfLines={heading?.includes(' ') ? 2 : 1}
        >
          {heading}
        </Text>
        {subtitle ? (
          <Text variant="caption" muted numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </Column>
      <Row gap={isWide ? 'sm' : 'xs'}>
        {actions
          .filter(action => !!action)
          .map(({ primary, ...action }) =>
            isWide ? (
              <Button
                key={action.label}
                {...action}
                variant={primary ? 'primary' : 'secondary'}
              />
            ) : (
              <IconButton key={action.label} {...action} />
            ),
          )}
        {Bell && <Bell />}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: space.md,
    paddingBottom: space.xs,
    borderBottomWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.card,
  },
  wide: { paddingHorizontal: space.lg },
});
