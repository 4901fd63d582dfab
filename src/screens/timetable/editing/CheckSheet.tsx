import { MOST_EDITED_LESSONS } from '@chalkweek/contract/api/edits';
import { SCORE_PARTS, SCORE_WEIGHTS } from '@chalkweek/contract/timetable';
import { describeViolation } from '@chalkweek/engine/rules/describe';
import type { Violation } from '@chalkweek/engine/rules/violation';
import { describeScorePart } from '@chalkweek/engine/score/bearers';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useStartGeneration } from '../../../api/generation';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Column, Row } from '../../../components/layout';
import { ListRow } from '../../../components/lists/ListRow';
import { Sheet } from '../../../components/overlays/Sheet';
import { Text } from '../../../components/Text';
import { space } from '../../../theme/tokens';
import type { Grid } from '../useGrid';
import type { Check } from './useCheck';
import type { Editor } from './useEditor';

export interface CheckSheetProps {
  versionId: string;
  grid: Grid;
  editor: Editor;
  check: Check;
  onClose: () => void;
}

/** Every broken rule, each leading to a week that shows it, and what makes up the score. */
export function CheckSheet({
  versionId,
  grid,
  editor,
  check,
  onClose,
}: CheckSheetProps) {
  const { t } = useTranslation();
  const start = useStartGeneration();
  const { index } = grid;
  const { violations, score } = check;
  const count = violations.length;
  const orphans = violations
    .flatMap(found =>
      found.rule === 'unknown-requirement' ? found.lessons : [],
    )
    .slice(0, MOST_EDITED_LESSONS);

  function goTo(found: Violation) {
    onClose();
    editor.pickUp();
    const requirement =
      'requirementId' in found && index.requirements.get(found.requirementId);
    if (requirement) {
      grid.show('class', index.classIdsOf(requirement)[0]);
    } else if ('classId' in found) {
      grid.show('class', found.classId);
    } else {
      grid.follow(found.lessons[0], 'roomId' in found ? 'room' : 'teacher');
    }
    grid.setWeekday(
      ('time' in found ? found.time : found.lessons.at(0))?.weekday,
    );
  }

  const summary = (
    <Column>
      <Banner
        tone={count > 0 ? 'danger' : 'success'}
        title={
          count > 0
            ? t('grid.check.problems', { count })
            : t('grid.check.valid')
        }
        message={t(
          count > 0 ? 'grid.check.problemsMessage' : 'grid.check.validMessage',
        )}
      />
      {count > 0 && (
        <Button
          variant="secondary"
          icon="wrench-outline"
          label={t('grid.check.repair')}
          busy={start.isPending}
          onPress={() => start.repair(versionId).then(onClose)}
        />
      )}
      {orphans.length > 0 && (
        <Button
          variant="secondary"
          tone="danger"
          label={t('grid.check.orphans', { count: orphans.length })}
          onPress={() =>
            editor.attempt(
              { removed: orphans, added: [] },
              t('grid.done.removed'),
            )
          }
        />
      )}
    </Column>
  );

  const parts = (
    <Card
      title={t('grid.check.penalty', { penalty: score.penalty })}
      action={
        <Text variant="caption" muted>
          {t('grid.check.lowerIsBetter')}
        </Text>
      }
    >
      {SCORE_PARTS.map(part => (
        <Row key={part}>
          <Text grow muted={score[part] === 0}>
            {describeScorePart(part, score[part])}
          </Text>
          <Text variant="strong">{score[part] * SCORE_WEIGHTS[part]}</Text>
        </Row>
      ))}
    </Card>
  );

  return (
    <Sheet title={t('grid.check.title')} scroll={false} onClose={onClose}>
      <FlatList
        data={violations}
        ListHeaderComponent={summary}
        ListFooterComponent={parts}
        renderItem={({ item }) => (
          <ListRow
            title={describeViolation(index, item)}
            onPress={() => goTo(item)}
          />
        )}
        contentContainerStyle={styles.list}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm, padding: space.lg },
});
