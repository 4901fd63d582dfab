import { type ReactElement, type ReactNode, memo, useMemo } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useSearch } from '../../hooks/useSearch';
import { space } from '../../theme/tokens';
import { sortNaturally } from '../../utils/names';
import { Column } from '../layout';
import { usePageScrolling } from '../screen/usePageScrolling';
import { NoMatch } from '../states/EmptyState';
import { SearchBox } from './SearchBox';

interface Props<Item> {
  items: readonly Item[];
  /** Sorts the list. Declare it outside the component, so that a redraw does not sort again. */
  nameOf: (item: Item) => string;
  /** What is searched, if more than the name. */
  textOf?: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  /** Leave it out for a list with no search box. */
  searchLabel?: string;
  /** Keeps the order of `items`. */
  presorted?: boolean;
  header?: ReactNode;
  footer?: ReactElement;
  empty: ReactElement;
}

const DrawnRow = <Item,>({
  item,
  render,
}: {
  item: Item;
  render: Props<Item>['renderItem'];
}) => render(item);
/** Scrolling and typing then draw only the rows that are new. */
const SteadyRow = memo(DrawnRow) as typeof DrawnRow;

/** A page that is one long list. It scrolls by itself, so it goes in `<Screen scroll={false}>`. */
export function SearchList<Item extends { id: string }>({
  items,
  nameOf,
  textOf = nameOf,
  renderItem,
  searchLabel,
  presorted,
  header,
  footer,
  empty,
}: Props<Item>) {
  const sorted = useMemo(
    () => (presorted ? items : sortNaturally(items, nameOf)),
    [items, nameOf, presorted],
  );
  const { typed, setTyped, matches } = useSearch(sorted, textOf);
  const scrolling = usePageScrolling();
  const hasSearch = searchLabel !== undefined && items.length > 0;
  return (
    <FlatList
      {...scrolling}
      contentContainerStyle={[scrolling.contentContainerStyle, styles.rows]}
      data={matches}
      renderItem={({ item }) => <SteadyRow item={item} render={renderItem} />}
      initialNumToRender={14}
      windowSize={5}
      ListHeaderComponent={
        header || hasSearch ? (
          <Column gap="md">
            {header}
            {hasSearch && (
              <SearchBox
                label={searchLabel}
                value={typed}
                onChange={setTyped}
              />
            )}
          </Column>
        ) : null
      }
      ListFooterComponent={footer}
      ListEmptyComponent={items.length > 0 ? <NoMatch typed={typed} /> : empty}
    />
  );
}

const styles = StyleSheet.create({ rows: { gap: space.sm } });
