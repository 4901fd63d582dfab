import type { Version } from '@chalkweek/contract/api/versions';
import { t } from '@chalkweek/contract/words';

export const documentName = ({ school, number }: Version): string =>
  t('versions.documentName', { school: school.name, number });
