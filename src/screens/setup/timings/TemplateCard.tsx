import { listOf, weekdayName } from '@chalkweek/contract/phrases';
import type { Template } from '@chalkweek/contract/school';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { Column, Row, Tiles } from '../../../components/layout';
import { Text } from '../../../components/Text';
import { spanOf } from '../../../components/week/wording';
import { useIsWide } from '../../../hooks/useIsWide';
import { radii, space, tones } from '../../../theme/tokens';
import { WEEKDAYS } from './weekdays';

const KIND_TONES = {
  teaching: 'primary',
  break: 'neutral',
  activity: 'info',
} as const;

interface Props {
  template: Template;
  weekdays: number[];
  onEdit: () => void;
  onCopy: () => void;
}

export function TemplateCard({
  template: { name, slots },
  weekdays,
  onEdit,
  onCopy,
}: Props) {
  const { t } = useTranslation();
  return (
    <Card>
      <Row>
        <Column grow gap="none">
          <Text variant="heading" level={3}>
            {name}
          </Text>
          <Text variant="caption" muted>
            {listOf(weekdays.map(weekdayName), 'and', WEEKDAYS.length) ||
              t('setup.timings.unused')}
          </Text>
        </Column>
        <IconButton
          icon="content-copy"
          label={t('setup.timings.copyNamed', { name })}
          onPress={onCopy}
        />
        <IconButton
          icon="pencil-outline"
          label={t('setup.timings.editNamed', { name })}
          onPress={onEdit}
        />
      </Row>
      <Tiles columns={useIsWide() ? 6 : 3}>
        {slots.map(slot => (
          <View
            key={slot.index}
            accessible
            style={[
              styles.slot,
              { backgroundColor: tones[KIND_TONES[slot.kind]].wash },
            ]}
          >
            <Text variant="label" tone={KIND_TONES[slot.kind]}>
              {slot.label}
            </Text>
            <Text variant="fine">{spanOf(slot)}</Text>
            <Text variant="fine" muted>
              {t(`setup.timings.kinds.${slot.kind}`)}
            </Text>
          </View>
        ))}
      </Tiles>
    </Card>
  );
}

const styles = StyleSheet.create({
  slot: { flexGrow: 1, padding: space.sm, borderRadius: radii.sm },
});
