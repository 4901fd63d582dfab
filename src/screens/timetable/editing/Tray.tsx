import type { Waiting } from '@chalkweek/engine/edit/tray';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { Chip } from '../../../components/choices';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { radii, space, tones } from '../../../theme/tokens';
import type { Zones } from '../dragging/zones';
import type { Grid } from '../useGrid';
import type { Editor } from './useEditor';
import { nameOf } from './wording';

interface Props {
  grid: Grid;
  editor: Editor;
  zones: Zones;
  unlessDragged: (action: () => void) => () => void;
}

/** The whole school's lessons that have no period yet. */
export function Tray({ grid, editor, zones, unlessDragged }: Props) {
  const { t } = useTranslation();

  function renderWaiting({ item: { piece, count } }: { item: Waiting }) {
    const isHeld = piece === editor.held?.piece;
    const name = nameOf(grid.names, piece);
    const lesson =
      piece.length > 1 ? t('grid.lesson.double', { lesson: name }) : name;
    return (
      <View ref={zones.waitingRef(piece)} collapsable={false}>
        <Chip
          icon="drag-vertical"
          label={t('grid.tray.item', { lesson, count })}
          selected={isHeld}
          onPress={unlessDragged(() =>
            editor.pickUp(isHeld ? undefined : piece),
          )}
        />
      </View>
    );
  }

  return (
    <View
      ref={zones.trayRef('strip')}
      role="group"
      aria-label={t('grid.tray.title')}
      style={styles.tray}
    >
      <Icon name="tray-full" colour={tones.warning.ink} />
      <Text variant="label" tone="warning">
        {t('grid.tray.title')}
      </Text>
      <FlatList
        horizontal
        data={editor.tray}
        keyExtractor={({ piece }) => piece.key}
        renderItem={renderWaiting}
        windowSize={3}
        style={styles.window}
        contentContainerStyle={styles.items}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tray: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingLeft: space.sm,
    borderRadius: radii.md,
    backgroundColor: tones.warning.wash,
  },
  window: { flex: 1 },
  items: { gap: space.xs, padding: 4 },
});
