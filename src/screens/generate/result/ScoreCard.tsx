import {
  type Score,
  SCORE_PARTS,
  SCORE_WEIGHTS,
  type ScorePart,
} from '@chalkweek/contract/timetable';
import { describeScorePart } from '@chalkweek/engine/score/bearers';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { Chip } from '../../../components/choices';
import { Icon } from '../../../components/Icon';
import { Column, Row, Tiles } from '../../../components/layout';
import { Text } from '../../../components/Text';
import { useIsWide } from '../../../hooks/useIsWide';
import { colours, radii, space, tones } from '../../../theme/tokens';
import type { Standing } from './standing';

function Bearers({ standing, part }: { standing: Standing; part: ScorePart }) {
  const { t } = useTranslation();
  return (
    <Column gap="xs">
      <Text variant="caption" muted>
        {t('generate.score.bearers')}
      </Text>
      <Row wrap gap="xs">
        {standing.bearers[part].map(bearer => (
          <Chip
            key={bearer.id}
            label={t('generate.score.bearer', {
              name: bearer.name,
              amount: bearer.amount,
            })}
            {...standing.linkToWeekOf(bearer)}
          />
        ))}
      </Row>
    </Column>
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
  score: Score;
  firstPenalty: number;
  /** Left out while the timetable is still changing. */
  standing?: Standing;
}

export function ScoreCard({ score, firstPenalty, standing }: Props) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const pointsOf = (part: ScorePart) => score[part] * SCORE_WEIGHTS[part];
  // Worst first, but not while the figures change: the parts would jump about.
  const parts = standing
    ? [...SCORE_PARTS].sort((a, b) => pointsOf(b) - pointsOf(a))
    : SCORE_PARTS;
  return (
    <Card title={t('generate.score.title')}>
      <Penalty penalty={score.penalty} first={firstPenalty} />
      <Tiles columns={isWide ? 2 : 1}>
        {parts.map(part => {
          const count = pointsOf(part);
          return (
            <Column key={part} gap="xs" style={styles.part}>
              <Row align="flex-start">
                <Text grow>{describeScorePart(part, score[part])}</Text>
                {count > 0 ? (
                  <Badge label={t('generate.score.points', { count })} />
                ) : (
                  <Icon name="check-circle" colour={tones.success.ink} />
                )}
              </Row>
              {standing && count > 0 && (
                <Bearers standing={standing} part={part} />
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
});
