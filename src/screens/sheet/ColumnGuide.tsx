import {
  NEEDED_COLUMNS,
  OPTIONAL_COLUMNS,
} from '@chalkweek/contract/api/sheet';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Column, Row } from '../../components/layout';
import { toastError } from '../../components/overlays/toast';
import { Text } from '../../components/Text';
import { saveFile } from '../../files/files';
import { sampleSheet } from './sample';

const GROUPS = [
  { name: 'needed', columns: NEEDED_COLUMNS, tone: 'primary' },
  { name: 'optional', columns: OPTIONAL_COLUMNS, tone: 'neutral' },
] as const;

export function ColumnGuide() {
  const { t } = useTranslation();
  const saveSample = () =>
    saveFile({
      name: t('sheet.sampleName'),
      kind: 'csv',
      text: sampleSheet(),
    }).catch(toastError);
  return (
    <>
      <Text>{t('sheet.intro')}</Text>
      {GROUPS.map(({ name, columns, tone }) => (
        <Column key={name} gap="xs">
          <Text variant="label">{t(`sheet.${name}`)}</Text>
          <Row wrap gap="xs">
            {columns.map(column => (
              <Badge
                key={column}
                tone={tone}
                label={t(`sheet.columns.${column}`)}
              />
            ))}
          </Row>
        </Column>
      ))}
      <Text variant="caption" muted>
        {t('sheet.rules')}
      </Text>
      <Row>
        <Button
          variant="secondary"
          icon="download"
          label={t('sheet.sample')}
          onPress={saveSample}
        />
      </Row>
    </>
  );
}
