import type { Version } from '@chalkweek/contract/api/versions';
import { useMemo, useState, useTransition } from 'react';
import { useTranslation } from 'react-i18next';
import { useVersion } from '../../api/versions';
import { Button } from '../../components/Button';
import { Segmented } from '../../components/choices';
import { MultiPickerField } from '../../components/fields/PickerField';
import { toastError } from '../../components/overlays/toast';
import { Loaded } from '../../components/states/Loaded';
import { VIEWS } from '../../components/week/views';
import { htmlOf } from './paper/html';
import { weeksOf } from './paper/pages';
import { printHtml } from './paper/print';
import type { VersionSheetProps, WeekOnShow } from './types';

function PrintChoices({
  version,
  week,
}: {
  version: Version;
  week?: WeekOnShow;
}) {
  const { t } = useTranslation();
  const [kind, setKind] = useState(
    VIEWS.find(view => view === week?.view) ?? 'class',
  );
  const [isPrinting, startPrinting] = useTransition();
  const { owners, pageOf } = useMemo(
    () => weeksOf(version, kind),
    [version, kind],
  );
  const onShow =
    week && (owners.find(({ id }) => id === week.id) ?? owners.at(0));
  const [ids, setIds] = useState(onShow ? [onShow.id] : []);
  const chosen = owners.filter(({ id, hasLessons }) =>
    ids.length > 0 ? ids.includes(id) : hasLessons,
  );
  const kinds = VIEWS.filter(
    each => each !== 'room' || version.school.rooms.length > 0,
  );

  const print = () =>
    printHtml(htmlOf(version, chosen.map(pageOf))).catch(toastError);

  return (
    <>
      <Segmented
        label={t('versions.print.weeksOf')}
        options={kinds.map(value => ({
          value,
          label: t(`versions.print.views.${value}`),
        }))}
        value={kind}
        onChange={next => {
          setKind(next);
          setIds([]);
        }}
      />
      <MultiPickerField
        presorted
        label={t(`versions.print.views.${kind}`)}
        placeholder={t(`versions.print.all.${kind}`)}
        hint={ids.length === 0 ? t('versions.print.allHint') : undefined}
        options={owners.map(({ id, name }) => ({ value: id, label: name }))}
        value={ids}
        onChange={setIds}
      />
      <Button
        icon="printer-outline"
        label={t('versions.print.pages', { count: chosen.length })}
        disabled={chosen.length === 0}
        busy={isPrinting}
        onPress={() => startPrinting(print)}
      />
      {ids.length > 0 && (
        <Button
          variant="text"
          label={t('versions.print.chooseAll')}
          onPress={() => setIds([])}
        />
      )}
    </>
  );
}

/** It stays open after printing: classes' weeks are often followed by teachers'. */
export const PrintForm = ({
  version,
  week,
}: Omit<VersionSheetProps, 'onClose'>) => (
  <Loaded query={useVersion(version.id)}>
    {whole => <PrintChoices version={whole} week={week} />}
  </Loaded>
);
