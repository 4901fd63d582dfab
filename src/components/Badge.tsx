import { StyleSheet, View } from 'react-native';
import { radii, space, type Tone, tones } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export const Badge = ({ label, tone = 'neutral', icon }: Props) => (
  // The outer view takes the parent's alignment, so the pill never stretches.
  <View style={styles.place}>
    <View style={[styles.pill, { backgroundColor: tones[tone].tint }]}>
      {icon && <Icon name={icon} size={14} colour={tones[tone].ink} />}
      <Text variant="small" tone={tone}>
        {label}
      </Text>
    </View>
  </View>
);

const styles = StyleSheet.create({
  place: { alignItems: 'flex-start', maxWidth: '100%' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: 4,
    borderRadius: radii.md,
  },
});
