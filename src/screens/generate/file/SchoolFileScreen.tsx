import { isEmptySetup } from '@chalkweek/contract/api/schoolFile';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePrecheck } from '../../../api/generation';
import { Button } from '../../../components/Button';
import { Screen } from '../../../components/screen/Screen';
import { Loaded } from '../../../components/states/Loaded';
import { SheetImport } from '../../sheet/SheetImport';
import { InviteAll } from '../../accounts/InviteAll';
import { StatusCard } from '../StatusCard';
import { ExportCard } from './ExportCard';
import { ImportCard } from './ImportCard';

export default function SchoolFileScreen() {
  const { t } = useTranslation();
  const check = usePrecheck();
  const [isImportingSheet, setImportingSheet] = useState(false);
  return (
    <Screen>
      <Loaded query={check}>
        {({ counts }) => (
          <>
            <ImportCard isEmpty={isEmptySetup(counts)} />
            <InviteAll />
            <StatusCard
              icon="file-table-outline"
              tone="primary"
              title={t('generate.file.sheetTitle')}
              subtitle={t('generate.file.sheetHint')}
              actions={
                <Button
                  variant="secondary"
                  label={t('generate.precheck.importSheet')}
                  onPress={() => setImportingSheet(true)}
                />
              }
            />
            <ExportCard isEmpty={isEmptySetup(counts)} />
          </>
        )}
      </Loaded>
      {isImportingSheet && (
        <SheetImport onClose={() => setImportingSheet(false)} />
      )}
    </Screen>
  );
}
