import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { radii, space, type Tone, tones } from '../theme/tokens';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './layout';
import { Text } from './Text';

const ICONS: Partial<Record<Tone, IconName>> = {
  success: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
};

interface Props {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message?: string;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export const Banner = ({
  tone = 'info',
  icon = ICONS[tone] ?? 'information-outline',
  title,
  message,
  action,
  style,
  children,
}: Props) => (
  <Row
    role={tone === 'danger' ? 'alert' : 'status'}
    aria-live="polite"
    style={[
      styles.banner,
      { backgroundColor: tones[tone].wash, borderColor: tones[tone].tint },
      style,
    ]}
  >
    <Row grow align="flex-start">
      <Icon name={icon} colour={tones[tone].ink} />
      <Column grow gap="none">
        {title ? (
          <Text variant="strong" tone={tone}>
            {title}
          </Text>
        ) : null}
        {message ? <Text>{message}</Text> : null}
        {children ? <Column style={styles.more}>{children}</Column> : null}
      </Column>
    </Row>
    {action && <Button {...action} variant="text" tone={tone} />}
  </Row>
);

const styles = StyleSheet.create({
  banner: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radii.md,
    borderWidth: 1,
  },
  more: { marginTop: space.xs },
});
