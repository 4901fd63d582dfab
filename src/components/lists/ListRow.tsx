import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours, radii, space, surfaces, type Tone } from '../../theme/tokens';
import { Icon, type IconName, IconPlate } from '../Icon';
import { Beside, Column, Row } from '../layout';
import { Tappable, type TappableProps } from '../Tappable';
import { Text } from '../Text';

interface Props extends Pick<
  TappableProps,
  'onPress' | 'role' | 'href' | 'aria-label' | 'aria-checked' | 'testID'
> {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** The colour of a bar at the start, such as a subject's. */
  accent?: string;
  leading?: ReactNode;
  /** Ends the row, in place of the chevron. */
  trailing?: ReactNode;
  /** Buttons of their own, outside the part that `onPress` covers. */
  actions?: ReactNode;
  /** Without its own card, for use inside one. */
  flat?: boolean;
  /** Goes beside the title at a desk, and under it on a phone. */
  aside?: ReactNode;
  /** Goes under the subtitle. */
  children?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  accent,
  leading,
  trailing,
  actions,
  flat,
  aside,
  children,
  ...press
}: Props) {
  const Main = press.onPress ? Tappable : View;
  return (
    <Row gap="none" style={!flat && styles.card}>
      <Main {...press} style={[styles.main, flat && styles.flat]}>
        {accent ? (
          <View style={[styles.accent, { backgroundColor: accent }]} />
        ) : null}
        {icon ? <IconPlate name={icon} tone={tone} /> : leading}
        <Column grow gap="none">
          <Beside aside={aside}>
            <Text variant="strong">{title}</Text>
            {subtitle ? (
              <Text variant="caption" muted>
                {subtitle}
              </Text>
            ) : null}
          </Beside>
          {children ? (
            <Column gap="xs" style={styles.more}>
              {children}
            </Column>
          ) : null}
        </Column>
        {trailing ??
          (press.onPress && !actions && <Icon name="chevron-right" />)}
      </Main>
      {actions ? (
        <Row gap="none" style={!flat && styles.actions}>
          {actions}
        </Row>
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: surfaces.card,
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 52,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radii.md,
    backgroundColor: colours.card,
  },
  flat: {
    minHeight: 48,
    paddingHorizontal: space.xs,
    paddingVertical: space.xs,
    borderRadius: radii.sm,
  },
  accent: { alignSelf: 'stretch', width: 4, borderRadius: radii.pill },
  more: { marginTop: space.xs },
  actions: { paddingRight: space.xs },
});
