import { unique } from '@chalkweek/contract/collections';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { Column, Row } from '../../../components/layout';
import { Text } from '../../../components/Text';
import { Accent, Flags } from '../../../components/week/parts';
import { useIsWide } from '../../../hooks/useIsWide';
import { space } from '../../../theme/tokens';
import type { Zones } from '../dragging/zones';
import { LessonSheet } from '../LessonSheet';
import type { Grid } from '../useGrid';
import { DockButton } from './DockButton';
import { LessonFields } from './LessonFields';
import type { Verdict } from './useDrops';
import type { Editor } from './useEditor';
import type { Held } from './useHeld';
import { explainVerdict, kindOf, LOOKS } from './wording';

const LEGEND = ['better', 'same', 'worse', 'chain', 'refused'] as const;

interface Props {
  grid: Grid;
  editor: Editor;
  zones: Zones;
  held: Held;
  aimed?: Verdict;
  fault?: string;
}

/** The lesson in hand, what the marks on the grid mean, and what else can be done with it. */
export function HeldBar({ grid, editor, zones, held, aimed, fault }: Props) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const [isOpen, setOpen] = useState(false);
  const { piece, face } = held;
  const { heldName: lesson, isLocked, stuck, outcome } = editor;
  const verdict = isWide ? aimed : undefined;
  const message = verdict ? explainVerdict(verdict) : (stuck ?? fault);
  const ownTone = stuck ? 'neutral' : 'danger';
  const isRepeat = outcome?.isRefusal && message?.includes(outcome.message);

  const guide =
    message && !isRepeat ? (
      <Text
        variant="caption"
        tone={verdict ? LOOKS[kindOf(verdict)].tone : ownTone}
        numberOfLines={verdict && 1}
      >
        {message}
      </Text>
    ) : (
      <Row wrap gap="none" style={styles.legend}>
        {LEGEND.map(kind => (
          <Flags key={kind} {...LOOKS[kind]} label={t(`grid.legend.${kind}`)} />
        ))}
      </Row>
    );

  return (
    <>
      <Row gap="xs">
        <Accent lessons={face.map(grid.describe)} />
        <Column grow gap="none" role="status">
          <Text
            variant={isWide ? 'strong' : 'label'}
            numberOfLines={isWide ? 1 : 2}
          >
            {piece.length > 1 ? t('grid.lesson.double', { lesson }) : lesson}
          </Text>
          {isWide && guide}
        </Column>
        <DockButton
          icon="pencil-outline"
          label={t('grid.lesson.change')}
          onPress={() => setOpen(true)}
        />
        {held.time && (
          <DockButton
            icon={isLocked ? 'lock-open-variant-outline' : 'lock-outline'}
            label={t(isLocked ? 'grid.lesson.unlock' : 'grid.lesson.lock')}
            onPress={editor.toggleLock}
          />
        )}
        {!piece.isMissing && (
          <View ref={zones.trayRef('button')} collapsable={false}>
            <DockButton
              icon="tray-arrow-down"
              label={t('grid.lesson.park')}
              onPress={editor.park}
            />
          </View>
        )}
        <IconButton
          plain
          icon="close"
          label={t('grid.lesson.putDown')}
          onPress={() => editor.pickUp()}
        />
      </Row>
      {!isWide && guide}
      {isOpen && (
        <LessonSheet
          grid={grid}
          title={t('grid.lesson.change')}
          subtitle={t('grid.lesson.teacherNote')}
          lessons={unique([...face, ...piece.lessons])}
          renderFields={lessons => (
            <LessonFields
              grid={grid}
              editor={editor}
              lessons={lessons}
              isPlaced={!!held.time}
            />
          )}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  legend: { columnGap: space.sm, minHeight: 18 },
});
