import type { SetupRow } from '@chalkweek/contract/api/setup';
import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type SetupIndex, useSetup } from '../../../api/setup';
import { SearchList } from '../../../components/lists/SearchList';
import { Screen } from '../../../components/screen/Screen';
import { Loaded } from '../../../components/states/Loaded';
import { NextStep } from '../NextStep';
import { nameOf } from '../wording';
import { NoRows } from './NoRows';
import { useRowEditor } from './useRowEditor';
import type { RowSheetProps } from './useRowForm';

type NamedList = 'subjects' | 'classes' | 'rooms' | 'teachers';

interface Props<List extends NamedList> {
  list: List;
  header?: ReactElement;
  /** A row's second line, which is searched along with its name. */
  describe: (row: SetupRow<List>, setup: SetupIndex) => string;
  renderRow: (
    shown: { title: string; subtitle: string; onPress: () => void },
    row: SetupRow<List>,
  ) => ReactElement;
  Sheet: ComponentType<RowSheetProps<SetupRow<List>>>;
}

/** A searchable list of one kind of row, and the form that adds or edits one. */
export function RowsScreen<List extends NamedList>({
  list,
  header,
  describe,
  renderRow,
  Sheet,
}: Props<List>) {
  const { t } = useTranslation();
  const query = useSetup();
  const rows: SetupRow<List>[] = query.data?.school[list] ?? [];
  const editor = useRowEditor(rows);
  const words: NamedList = list;
  return (
    <Screen
      scroll={false}
      subtitle={
        rows.length > 0
          ? t(`setup.${words}.count`, { count: rows.length })
          : undefined
      }
      actions={[
        {
          primary: true,
          icon: 'plus',
          label: t(`setup.${words}.add`),
          onPress: editor.add,
        },
      ]}
    >
      <Loaded query={query}>
        {setup => (
          <>
            <SearchList
              items={rows}
              header={
                rows.length > 0 && (
                  <>
                    <NextStep school={setup.school} after={list} />
                    {header}
                  </>
                )
              }
              nameOf={nameOf}
              textOf={row => `${row.name} ${describe(row, setup)}`}
              searchLabel={t(`setup.${words}.search`)}
              renderItem={row =>
                renderRow(
                  {
                    title: row.name,
                    subtitle: describe(row, setup),
                    onPress: () => editor.open(row.id),
                  },
                  row,
                )
              }
              empty={<NoRows list={list} onAdd={editor.add} />}
            />
            {editor.isOpen && (
              <Sheet
                key={editor.row?.id}
                setup={setup}
                row={editor.row}
                onClose={editor.close}
              />
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
