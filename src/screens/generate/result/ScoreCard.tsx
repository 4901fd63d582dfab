import {
  type Score,
  SCORE_WEIGHTS,
  type ScorePart,
} from '@chalkweek/contract/timetable';
import {
  type Bearer,
  describeScorePart,
} from '@chalkweek/engine/score/bearers';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Column, Row, Tiles } from '../../../components/layout';
import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import { useIsWide } from '../../../hooks/useIsWide';
import { linkTo } from '../../../navigation/linkTo';
import { colours, radii, space, tones } from '../../../theme/tokens';

const PARTS = Object.keys(SCORE_WEIGHTS) as ScorePart[];
const GRID_VIEWS = { classes: 'class', teachers: 'teacher' } as const;

function Bearers({
  bearers,
  versionId,
}: {
  bearers: Bearer[];
  versionId: string;
}) {
  const { t } = useTranslation();
  return (
    <Row wrap gap="none" style={styles.bearers}>
      <Text variant="caption" muted>
        {t('generate.score.bearers')}
      </Text>
      {bearers.map(({ table, id, name, amount }) => (
        <Tappable
          key={id}
          {...linkTo('Grid', { versionId, view: GRID_VIEWS[table], id })}
          style={styles.bearer}
        >
          <Text variant="label" tone="primary">
            {t('generate.score.bearer', { name, amount })}
          </Text>
        </Tappable>
      ))}
    </Row>
  );
}

function Penalty({ penalty, first }: { penalty: number; first: number }) {
  const { t } = useTranslation();
  const percent = Math.floor((100 * (first - penalty)) / first);
  const trend = first > penalty ? 'downFrom' : 'lowerIsBetter';
  return (
    <Column gap="none">
      <Row wrap>
        <Text variant="figure" tone="primary">
          {t('generate.score.penalty', { penalty })}
        </Text>
        {percent > 0 && (
          <Badge
            tone="success"
            icon="arrow-down"
            label={t('generate.score.gain', { percent })}
          />
        )}
      </Row>
      <Text variant="caption" muted>
        {t(`generate.score.${penalty === 0 ? 'perfect' : trend}`, { first })}
      </Text>
    </Column>
  );
}

interface Props {
  versionId: string;
  score: Score;
  firstPenalty: number;
  /** Left out while the timetable is still changing. */
  bearers?: Record<ScorePart, Bearer[]>;
}

export function ScoreCard({ versionId, score, firstPenalty, bearers }: Props) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  return (
    <Card title={t('generate.score.title')}>
      <Penalty penalty={score.penalty} first={firstPenalty} />
      <Tiles columns={isWide ? 2 : 1}>
        {PARTS.map(part => {
          const count = score[part] * SCORE_WEIGHTS[part];
          return (
            <Column key={part} gap="none" style={styles.part}>
              <Row align="flex-start">
                <Text grow>{describeScorePart(part, score[part])}</Text>
                {count > 0 ? (
                  <Badge label={t('generate.score.points', { count })} />
                ) : (
                  <Icon name="check-circle" colour={tones.success.ink} />
                )}
              </Row>
              {bearers && count > 0 && (
                <Bearers bearers={bearers[part]} versionId={versionId} />
              )}
            </Column>
          );
        })}
      </Tiles>
    </Card>
  );
}

const styles = StyleSheet.create({
  part: {
    flexGrow: 1,
    paddingVertical: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radii.md,
    backgroundColor: colours.page,
  },
  bearers: { marginBottom: -space.sm },
  bearer: {
    justifyContent: 'center',
    maxWidth: '100%',
    paddingHorizontal: space.xs,
    borderRadius: radii.sm,
  },
});
