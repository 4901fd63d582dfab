import type { Mention } from '@chalkweek/contract/report';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/choices';
import { Row } from '../../components/layout';
import { FirstFew } from '../../components/lists/FirstFew';
import { linkTo } from '../../navigation/linkTo';
import { EDITED_ON } from '../setup/editedOn';

/** A link for each row that a finding names, to where it is edited. */
export function Mentions({ mentions }: { mentions: Mention[] }) {
  const { t } = useTranslation();
  return mentions.length === 0 ? null : (
    <Row wrap gap="xs">
      <FirstFew items={mentions} few={6}>
        {({ table, id, name }) => (
          <Chip
            icon="pencil-outline"
            label={name}
            aria-label={t('generate.editRow', { name })}
            {...linkTo(EDITED_ON[table], { edit: id })}
          />
        )}
      </FirstFew>
    </Row>
  );
}
