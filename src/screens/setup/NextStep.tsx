import type { Precheck } from '@chalkweek/contract/report';
import type { School } from '@chalkweek/contract/school';
import { missingParts } from '@chalkweek/engine/explain/missing';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { linkTo } from '../../navigation/linkTo';
import { EDITED_ON } from './editedOn';

interface Props {
  school: School;
  after: Precheck['missing'][number] | 'rooms';
}

/** Leads a new school on from a part that it has begun to one that is still empty. */
export function NextStep({ school, after }: Props) {
  const { t } = useTranslation();
  const missing = missingParts(school);
  if (missing.length === 0 || missing.some(part => part === after)) {
    return null;
  }
  const screen = EDITED_ON[missing[0]];
  return (
    <Banner
      icon="format-list-checks"
      message={t('setup.nextStep', { screen: t(`common.screens.${screen}`) })}
      action={{ label: t('setup.goOn'), ...linkTo(screen) }}
    />
  );
}
