import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName as IconName,
} from '@react-native-vector-icons/material-design-icons/static';
import { StyleSheet, View } from 'react-native';
import { colours, type Tone, tones } from '../theme/tokens';

export type { IconName };

interface Props {
  name: IconName;
  size?: number;
}

export const Icon = ({
  name,
  size = 20,
  colour = colours.muted,
}: Props & { colour?: string }) => (
  <MaterialDesignIcons
    aria-hidden
    name={name}
    size={size}
    color={colour}
    style={{ width: size, height: size, lineHeight: size }}
  />
);

/** An icon on a tinted, rounded square. */
export const IconPlate = ({
  name,
  size = 40,
  tone = 'primary',
}: Props & { tone?: Tone }) => (
  <View
    style={[
      styles.plate,
      {
        width: size,
        height: size,
        borderRadius: size * 0.32,
        backgroundColor: tones[tone].tint,
      },
    ]}
  >
    <Icon name={name} size={Math.round(size / 2)} colour={tones[tone].ink} />
  </View>
);

const styles = StyleSheet.create({
  plate: { alignItems: 'center', justifyContent: 'center' },
});
