import type { SheetPreview } from '@chalkweek/contract/api/sheet';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Column, Row } from '../../components/layout';
import { Sheet } from '../../components/overlays/Sheet';
import { InviteAll } from '../accounts/InviteAll';
import { ColumnGuide } from './ColumnGuide';
import { Imported } from './Imported';
import { Preview } from './Preview';
import { Problems } from './Problems';
import { useSheetImport } from './useSheetImport';

const isWorthSaving = ({ problemCount, added, changed }: SheetPreview) =>
  problemCount === 0 && added.length + changed.length > 0;

/** Imports the curriculum from a CSV or XLSX file. It is open for as long as it is rendered. */
export function SheetImport({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { chosen, refusal, saved, isReading, isSaving, choose, save } =
    useSheetImport();
  const canSave = chosen && isWorthSaving(chosen.preview);

  function renderBody() {
    if (saved) {
      return (
        <>
          <Imported saved={saved} onClose={onClose} />
          <InviteAll />
        </>
      );
    }
    if (chosen) {
      const Body = chosen.preview.problemCount > 0 ? Problems : Preview;
      return (
        // It may hold no control, and a keyboard must still be able to scroll it.
        <Column gap="md" role="region" aria-label={chosen.name} tabIndex={0}>
          <Body {...chosen.preview} />
        </Column>
      );
    }
    return <ColumnGuide />;
  }

  const buttons = (
    <Row wrap justify="flex-end">
      <Button
        variant={canSave ? 'text' : 'primary'}
        label={t(chosen ? 'sheet.chooseAnother' : 'sheet.choose')}
        busy={isReading}
        disabled={isSaving}
        onPress={choose}
      />
      {canSave && (
        <Button
          label={t('sheet.save')}
          busy={isSaving}
          disabled={isReading}
          onPress={() => save(chosen)}
        />
      )}
    </Row>
  );

  return (
    <Sheet
      title={t('sheet.title')}
      subtitle={chosen?.name}
      width={680}
      onClose={onClose}
      footer={!saved && buttons}
    >
      {refusal ? (
        <Banner
          tone="danger"
          title={t('sheet.refused.title')}
          message={refusal}
        />
      ) : null}
      {renderBody()}
    </Sheet>
  );
}
