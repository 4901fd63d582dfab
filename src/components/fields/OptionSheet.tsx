import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useIsWide } from '../../hooks/useIsWide';
import { useSearch } from '../../hooks/useSearch';
import { colours, space } from '../../theme/tokens';
import { sortNaturally } from '../../utils/names';
import type { Option } from '../choices';
import { Icon } from '../Icon';
import { ListRow } from '../lists/ListRow';
import { SearchBox } from '../lists/SearchBox';
import { Sheet } from '../overlays/Sheet';
import { EmptyState, NoMatch } from '../states/EmptyState';

const SEARCH_FROM = 8;
const MARKS = {
  radio: { on: 'radiobox-marked', off: 'radiobox-blank' },
  checkbox: { on: 'checkbox-marked', off: 'checkbox-blank-outline' },
} as const;

const textOf = ({ label, detail = '' }: Option<unknown>) =>
  `${label} ${detail}`;

interface Props<Value> {
  title: string;
  options: readonly Option<Value>[];
  /** Keeps the order of `options`. */
  presorted?: boolean;
  role?: keyof typeof MARKS;
  isChosen: (value: Value) => boolean;
  onPick: (value: Value) => void;
  onClose: () => void;
  footer?: (matches: readonly Option<Value>[]) => ReactNode;
}

/** A searchable list to pick from, which draws only the rows in view. */
export function OptionSheet<Value extends string | number>({
  title,
  options,
  presorted,
  role = 'radio',
  isChosen,
  onPick,
  onClose,
  footer,
}: Props<Value>) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const sorted = useMemo(
    () => (presorted ? options : sortNaturally(options, ({ label }) => label)),
    [options, presorted],
  );
  const { typed, setTyped, matches } = useSearch(sorted, textOf);
  const hasSearch = options.length >= SEARCH_FROM;

  function renderOption({ item }: { item: Option<Value> }) {
    const chosen = isChosen(item.value);
    return (
      <ListRow
        flat
        role={role}
        aria-checked={chosen}
        title={item.label}
        subtitle={item.detail}
        accent={item.colour}
        trailing={
          <Icon
            size={22}
            name={MARKS[role][chosen ? 'on' : 'off']}
            colour={chosen ? colours.primary : colours.outline}
          />
        }
        onPress={() => onPick(item.value)}
      />
    );
  }

  return (
    <Sheet
      title={title}
      scroll={false}
      width={460}
      height={hasSearch ? 620 : undefined}
      onClose={onClose}
      footer={footer?.(matches)}
    >
      {hasSearch && (
        <View style={styles.search}>
          <SearchBox
            autoFocus={isWide}
            value={typed}
            onChange={setTyped}
            onSubmitEditing={() =>
              matches.length === 1 && onPick(matches[0].value)
            }
          />
        </View>
      )}
      <FlatList
        data={matches}
        keyExtractor={({ value }) => String(value)}
        renderItem={renderOption}
        initialNumToRender={12}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          typed ? (
            <NoMatch typed={typed} />
          ) : (
            <EmptyState
              icon="playlist-plus"
              tone="neutral"
              title={t('common.picker.empty')}
              message={t('common.picker.emptyHint')}
            />
          )
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.lg, paddingTop: space.md },
  list: { paddingHorizontal: space.md, paddingVertical: space.sm },
});
