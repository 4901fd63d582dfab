import { StyleSheet, View } from 'react-native';
import { radii, space, type Tone, tones } from '../theme/tokens';
import { type IconName, IconPlate } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

interface KpiProps {
  label: string;
  value: string | number;
  /** Left out for a compact tile. */
  icon?: IconName;
  tone?: Tone;
  onPress?: () => void;
}

export function KpiTile({
  label,
  value,
  icon,
  tone = 'primary',
  ...press
}: KpiProps) {
  const Frame = press.onPress ? Tappable : View;
  const { wash, tint } = tones[tone];
  return (
    <Frame
      {...press}
      accessible
      style={[
        styles.kpi,
        !icon && styles.compact,
        { backgroundColor: wash, borderColor: tint },
      ]}
    >
      {icon && (
        <View style={styles.kpiIcon}>
          <IconPlate name={icon} tone={tone} />
        </View>
      )}
      <Text variant="title" tone={tone}>
        {value}
      </Text>
      <Text variant="caption" muted>
        {label}
      </Text>
    </Frame>
  );
}

interface IconTileProps extends TappableProps {
  label: string;
  icon: IconName;
  tone?: Tone;
}

export const IconTile = ({ label, icon, tone, ...rest }: IconTileProps) => (
  <Tappable {...rest} style={styles.iconTile}>
    <IconPlate name={icon} tone={tone} size={56} />
    <Text variant="small" centred>
      {label}
    </Text>
  </Tappable>
);

const styles = StyleSheet.create({
  kpi: {
    flexGrow: 1,
    padding: space.md,
    borderRadius: radii.lg,
    borderWidth: 1,
  },
  compact: { paddingRight: space.xs },
  kpiIcon: { marginBottom: space.sm },
  iconTile: {
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.xs,
    borderRadius: radii.md,
  },
});
