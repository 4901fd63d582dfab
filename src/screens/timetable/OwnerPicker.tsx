import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { OptionSheet } from '../../components/fields/OptionSheet';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/layout';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { surfaces } from '../../theme/tokens';
import type { Grid } from './useGrid';

/** Chooses whose week is on show: from a list, or one step at a time. */
export function OwnerPicker({ grid }: { grid: Grid }) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const { view, owners, owner, show, periodsOf } = grid;
  if (!owner) {
    return null;
  }
  const label = t(`grid.views.${view}`);
  const step = (by: number) =>
    show(view, owners.at((owners.indexOf(owner) + by) % owners.length)?.id);

  return (
    <Row grow gap="none" style={styles.picker}>
      <IconButton
        plain
        icon="chevron-left"
        label={t(`grid.previous.${view}`)}
        onPress={() => step(-1)}
      />
      <Tappable
        aria-label={t('common.picker.labelled', { label, value: owner.name })}
        onPress={() => setOpen(true)}
        style={styles.name}
      >
        <Text variant="heading" numberOfLines={1}>
          {owner.name}
        </Text>
        <Icon name="menu-down" />
      </Tappable>
      <IconButton
        plain
        icon="chevron-right"
        label={t(`grid.next.${view}`)}
        onPress={() => step(1)}
      />
      {isOpen && (
        <OptionSheet
          presorted
          title={label}
          options={owners.map(({ id, name }) => ({
            value: id,
            label: name,
            detail: t('grid.periods', { count: periodsOf(id) }),
          }))}
          isChosen={id => id === owner.id}
          onPick={id => {
            setOpen(false);
            show(view, id);
          }}
          onClose={() => setOpen(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  picker: { ...surfaces.card, maxWidth: 380 },
  name: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
