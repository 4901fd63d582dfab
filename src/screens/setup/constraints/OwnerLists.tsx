import { factLine } from '@chalkweek/contract/phrases';
import type { Requirement } from '@chalkweek/contract/school';
import { namesOf } from '@chalkweek/engine/names';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SetupIndex } from '../../../api/setup';
import { PickerField } from '../../../components/fields/PickerField';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/layout';
import { ListRow } from '../../../components/lists/ListRow';
import { SearchList } from '../../../components/lists/SearchList';
import { openScreen } from '../../../navigation/navigationRef';
import { NoRows } from '../rows/NoRows';
import { closureFact, nameOf, optionsOf } from '../wording';
import { FlagBanners, ProblemCount, useFlags } from './findings';
import { RequirementRow } from './RequirementRow';

const OWNERS = {
  classes: { one: 'class', all: 'allClasses', screen: 'Classes' },
  teachers: { one: 'teacher', all: 'allTeachers', screen: 'Teachers' },
} as const;

export interface ViewProps {
  setup: SetupIndex;
  /** Switches between classes and teachers. */
  switcher: ReactNode;
  chosenId?: string;
  onChoose: (id?: string) => void;
  editor: { add: () => void; open: (id: string) => void };
}

interface Props<Owner> extends ViewProps {
  table: keyof typeof OWNERS;
  owners: Owner[];
  rowsByOwner: ReadonlyMap<string | undefined, Requirement[]>;
  renderLoad: (owner: Owner, rows: Requirement[]) => ReactNode;
  renderTools?: (owner: Owner, rows: Requirement[]) => ReactNode;
  renderFooter?: (owner: Owner) => ReactElement;
}

/** Every class or teacher with their load or, once one is chosen, its requirements. */
export function OwnerLists<
  Owner extends {
    id: string;
    name: string;
    unavailable?: Requirement['unavailable'];
  },
>({
  setup,
  switcher,
  chosenId,
  onChoose,
  editor,
  table,
  owners,
  rowsByOwner,
  renderLoad,
  renderTools,
  renderFooter,
}: Props<Owner>) {
  const { t } = useTranslation();
  const flagsOf = useFlags();
  const { one, all, screen } = OWNERS[table];
  const rowsOf = ({ id }: Owner) => rowsByOwner.get(id) ?? [];
  const chosen = owners.find(({ id }) => id === chosenId);

  if (!chosen) {
    return (
      <SearchList
        items={owners}
        nameOf={nameOf}
        searchLabel={t('common.search')}
        header={switcher}
        renderItem={owner => (
          <ListRow
            title={owner.name}
            subtitle={factLine(
              t('setup.requirements.count', { count: rowsOf(owner).length }),
              closureFact(owner),
            )}
            onPress={() => onChoose(owner.id)}
            aside={
              <>
                {renderLoad(owner, rowsOf(owner))}
                <ProblemCount
                  flags={[
                    ...flagsOf(table, [owner]),
                    ...flagsOf('requirements', rowsOf(owner)),
                  ]}
                />
              </>
            }
          />
        )}
        empty={<NoRows list={table} onAdd={() => openScreen(screen)} />}
      />
    );
  }

  const rows = rowsOf(chosen);
  const ownFlags = flagsOf(table, [chosen]);
  const names = namesOf(setup);
  return (
    <SearchList
      key={chosen.id}
      items={rows}
      nameOf={({ id }) => names.requirement(id)}
      header={
        <>
          <Row>
            <IconButton
              icon="arrow-left"
              label={t(`setup.requirements.${all}`)}
              onPress={() => onChoose(undefined)}
            />
            <PickerField
              grow
              hideLabel
              label={t(`setup.requirements.${one}`)}
              options={optionsOf(owners)}
              value={chosen.id}
              onChange={onChoose}
            />
          </Row>
          {renderLoad(chosen, rows)}
          <FlagBanners flags={ownFlags} />
          {renderTools?.(chosen, rows)}
        </>
      }
      renderItem={row => (
        <RequirementRow
          setup={setup}
          row={row}
          inClassId={table === 'classes' ? chosen.id : undefined}
          flags={flagsOf('requirements', [row]).filter(
            flag => !ownFlags.includes(flag),
          )}
          onPress={() => editor.open(row.id)}
        />
      )}
      footer={renderFooter?.(chosen)}
      empty={<NoRows list="requirements" onAdd={editor.add} />}
    />
  );
}
