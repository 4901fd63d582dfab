import type { SheetPreview } from '@chalkweek/contract/api/sheet';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Column } from '../../components/layout';
import { FirstFew } from '../../components/lists/FirstFew';
import { ListRow } from '../../components/lists/ListRow';
import { Text } from '../../components/Text';

export function Problems({ problems, problemCount }: SheetPreview) {
  const { t } = useTranslation();
  return (
    <>
      <Banner
        tone="danger"
        title={t('sheet.preview.problems', { count: problemCount })}
        message={t('sheet.preview.problemsHint')}
      />
      <Column gap="xs">
        <FirstFew items={problems} few={20}>
          {({ message, ...place }) => (
            <ListRow
              title={t('sheet.preview.place', place)}
              subtitle={message}
            />
          )}
        </FirstFew>
      </Column>
      {problemCount > problems.length && (
        <Text variant="caption" muted>
          {t('sheet.preview.firstProblems', { count: problems.length })}
        </Text>
      )}
    </>
  );
}
