import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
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

/** About how wide a letter of a title is. */
const LETTER = 11;

export function TopBar({ title, subtitle, actions = [] }: TopBarProps) {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const { name, openMenu, goBack, Bell } = useScreenInfo();
  const isWide = useIsWide();
  const heading = title ?? (name && t(`common.screens.${name}`));
  const shown = actions.filter(action => !!action);
  const buttons = 1 + shown.length + (Bell ? 1 : 0);
  const room =
    useWindowDimensions().width -
    2 * space.lg -
    buttons * (sizes.target + space.xs);
  const isLong = (heading?.length ?? 0) * LETTER > room;
  return (
    <Row
      style={[
        styles.bar,
        isWide && styles.wide,
        room < 10 * LETTER && styles.crowded,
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
          variant={isLong ? 'heading' : 'title'}
          level={1}
          numberOfLines={heading?.includes(' ') ? 2 : 1}
        >
          {heading}
        </Text>
        {subtitle ? (
          <Text
            variant={isLong ? 'fine' : 'caption'}
            muted
            numberOfLines={isLong ? 2 : 1}
          >
            {subtitle}
          </Text>
        ) : null}
      </Column>
      <Row gap={isWide ? 'sm' : 'xs'}>
        {shown.map(({ primary, ...action }) =>
          isWide ? (
            <Button
              key={action.label}
              {...action}
              variant={primary ? 'primary' : 'secondary'}
            />
          ) : (
            <IconButton key={action.label} {...action} filled={primary} />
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
  crowded: { gap: space.xs, paddingHorizontal: space.xs },
  wide: { paddingHorizontal: space.lg },
});
