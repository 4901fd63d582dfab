import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/layout';
import { Text } from '../../../components/Text';
import { useIsWide } from '../../../hooks/useIsWide';
import { colours, space, tones } from '../../../theme/tokens';
import type { Zones } from '../dragging/zones';
import type { Grid } from '../useGrid';
import { DockButton } from './DockButton';
import { HeldBar } from './HeldBar';
import { Refusal } from './Refusal';
import { Tray } from './Tray';
import type { Verdict } from './useDrops';
import type { Editor } from './useEditor';

interface Props {
  grid: Grid;
  editor: Editor;
  zones: Zones;
  /** The verdict on the period under the pointer or the focus. */
  aimed?: Verdict;
  /** What is wrong with the held lesson where it is. */
  fault?: string;
  unlessDragged: (action: () => void) => () => void;
}

/** Stands under a draft: a refusal, the tray, and the lesson in hand or the last edit. */
export function Dock({ unlessDragged, ...props }: Props) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const { grid, editor, zones } = props;
  const { held, outcome, tray } = editor;
  const done = outcome?.isRefusal ? undefined : outcome?.message;

  return (
    <Column gap="xs" style={[styles.dock, isWide && styles.wide]}>
      {outcome?.isRefusal && (
        <Refusal {...outcome} names={grid.names} onAccept={editor.makeChain} />
      )}
      {tray.length > 0 && (
        <Tray
          grid={grid}
          editor={editor}
          zones={zones}
          unlessDragged={unlessDragged}
        />
      )}
      {held ? (
        <HeldBar {...props} held={held} />
      ) : (
        <Row>
          <Icon
            name={done ? 'check-circle' : 'gesture-tap-hold'}
            colour={done && tones.success.ink}
          />
          <Text
            grow
            role="status"
            variant="caption"
            muted={!done}
            numberOfLines={2}
          >
            {done ?? t(isWide ? 'grid.hint.desk' : 'grid.hint.phone')}
          </Text>
          <DockButton
            icon="undo"
            label={t('grid.undo')}
            disabled={!editor.canUndo}
            onPress={editor.undo}
          />
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  dock: {
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderTopWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.card,
  },
  wide: { paddingHorizontal: space.lg },
});
