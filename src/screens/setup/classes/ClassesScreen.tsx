import { factLine, listOf } from '@chalkweek/contract/phrases';
import { namesOf } from '@chalkweek/engine/names';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/lists/ListRow';
import { RowsScreen } from '../rows/RowsScreen';
import { closureFact } from '../wording';
import { ClassSheet } from './ClassSheet';

export default function ClassesScreen() {
  const { t } = useTranslation();
  return (
    <RowsScreen
      list="classes"
      describe={(group, setup) =>
        factLine(
          group.stage,
          group.linkedClassIds?.length &&
            t('setup.classes.links', {
              classes: listOf(group.linkedClassIds.map(namesOf(setup).class)),
            }),
          closureFact(group),
        )
      }
      renderRow={(shown, { isCombination }) => (
        <ListRow
          {...shown}
          icon={isCombination ? 'set-merge' : 'account-group-outline'}
          tone={isCombination ? 'info' : 'primary'}
        />
      )}
      Sheet={ClassSheet}
    />
  );
}
