import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { colours } from '../../theme/tokens';

/** A card that is outlined when a notification led to it. */
export const LinkedCard = (props: {
  isLinked?: boolean;
  children: ReactNode;
}) => <Card style={props.isLinked && styles.linked}>{props.children}</Card>;

/** Puts the row that the user was led to at the top. */
export const linkedFirst = <Item,>(
  items: Item[],
  isLinked: (item: Item) => boolean,
) => [...items.filter(isLinked), ...items.filter(item => !isLinked(item))];

const styles = StyleSheet.create({
  linked: {
    borderColor: colours.primary,
    boxShadow: `0 0 0 1px ${colours.primary}`,
  },
});
