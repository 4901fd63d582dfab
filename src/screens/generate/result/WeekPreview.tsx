import type { Version } from '@chalkweek/contract/api/versions';
import { useTranslation } from 'react-i18next';
import { Section } from '../../../components/Card';
import { Row } from '../../../components/layout';
import { Week } from '../../../components/week/Week';
import { OwnerPicker } from '../../timetable/OwnerPicker';
import { useGrid } from '../../timetable/useGrid';

export function WeekPreview({ version }: { version: Version }) {
  const { t } = useTranslation();
  const grid = useGrid(version);
  return (
    <Section title={t('generate.preview')}>
      <Row>
        <OwnerPicker grid={grid} />
      </Row>
      <Week days={grid.days} cellAt={grid.cellAt} />
    </Section>
  );
}
