import type { SetupCheck } from '@chalkweek/contract/api/generation';
import { isEmptySetup } from '@chalkweek/contract/api/schoolFile';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Divider, Row } from '../../../components/layout';
import { ListRow } from '../../../components/lists/ListRow';
import { linkTo } from '../../../navigation/linkTo';
import { ROUTES } from '../../../navigation/routes';
import { EDITED_ON } from '../../setup/editedOn';
import { StatusCard } from '../StatusCard';

export function MissingParts({ check }: { check: SetupCheck }) {
  const { t } = useTranslation();
  return (
    <StatusCard
      icon="clipboard-list-outline"
      tone="warning"
      title={t('generate.precheck.missing')}
      subtitle={t('generate.precheck.missingHint')}
      actions={<Button disabled icon="play" label={t('generate.run')} />}
    >
      <Divider />
      {check.missing.map(part => (
        <ListRow
          key={part}
          flat
          icon={ROUTES[EDITED_ON[part]].icon}
          title={t(`common.screens.${EDITED_ON[part]}`)}
          subtitle={t(`generate.precheck.parts.${part}`)}
          {...linkTo(EDITED_ON[part])}
        />
      ))}
      {check.missing.includes('requirements') && (
        <Row wrap>
          <Button
            variant="secondary"
            icon="file-table-outline"
            label={t('generate.precheck.importSheet')}
            {...linkTo('Constraints', { action: 'import' })}
          />
          {isEmptySetup(check.counts) && (
            <Button
              variant="text"
              label={t('generate.precheck.importFile')}
              {...linkTo('SchoolFile')}
            />
          )}
        </Row>
      )}
    </StatusCard>
  );
}
