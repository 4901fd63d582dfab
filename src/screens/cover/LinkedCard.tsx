import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { colours } from '../../theme/tokens';

/** A card that is outlined when a notification led to it. */
export const LinkedCard = (props: {
  isLinked?: boolean;
  children: ReactNode;
}) => <Card style={props.isLinked && styles.linked}>{props.children}</Card>;

export const bringToTop = <Item,>(
  items: Item[],
  isWanted: (item: Item) => boolean,
) => [...items.filter(isWanted), ...items.filter(item => !isWanted(item))];

const styles = StyleSheet.create({
  linked: {
    borderColor: colours.primary,
    boxShadow: `0 0 0 1px ${colours.primary}`,
  },
});
