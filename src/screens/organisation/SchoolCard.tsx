import type { Overview } from '@chalkweek/contract/api/overview';
import { formatDate } from '@chalkweek/contract/calendar';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Icon, IconPlate } from '../../components/Icon';
import { Column, Row } from '../../components/layout';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { linkTo } from '../../navigation/linkTo';
import { space, type Tone } from '../../theme/tokens';
import { todayIn } from '../../utils/dates';
import { percentText } from '../dashboard/KeyFigures';

interface FigureProps {
  label: string;
  value: string | number;
  tone?: Tone;
}

const Figure = ({ label, value, tone }: FigureProps) => (
  <Column gap="none">
    <Text variant="title" tone={tone}>
      {value}
    </Text>
    <Text variant="caption" muted>
      {label}
    </Text>
  </Column>
);

export function SchoolCard({ school }: { school: Overview }) {
  const { t } = useTranslation();
  const { name, published, timezone, uncovered, utilisation } = school;
  const date =
    published && formatDate(todayIn(timezone, new Date(published.publishedAt)));
  return (
    <Card
      {...linkTo('SchoolDetail', { schoolId: school.id })}
      style={styles.card}
    >
      <Row style={styles.head}>
        <IconPlate
          name="school-outline"
          tone={published ? 'primary' : 'neutral'}
        />
        <Column grow gap="none">
          <Text variant="heading">{name}</Text>
          <Text variant="caption" muted>
            {date
              ? t('organisation.card.published', { date })
              : t('organisation.card.unpublished')}
          </Text>
        </Column>
        <Icon name="chevron-right" />
      </Row>
      <Row wrap justify="space-between">
        <Figure
          tone="primary"
          label={t('organisation.card.utilisation')}
          value={percentText(utilisation)}
        />
        <Figure
          label={t('organisation.card.teachers')}
          value={school.counts.teachers}
        />
        <Figure
          tone={uncovered > 0 ? 'warning' : undefined}
          label={t('organisation.card.uncovered')}
          value={uncovered}
        />
      </Row>
      <ProgressBar
        label={t('setup.teachers.utilisation', { name })}
        percent={utilisation ?? 0}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: space.md },
  head: { flexGrow: 1 },
});
