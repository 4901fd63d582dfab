import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { stylesByToken } from '../theme/stylesByToken';
import { colours, space, type Space } from '../theme/tokens';

interface FlexProps extends ViewProps {
  gap?: Space | 'none';
  grow?: boolean;
  wrap?: boolean;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
}

export const Column = ({
  gap = 'sm',
  grow,
  wrap,
  align,
  justify,
  style,
  ...rest
}: FlexProps) => (
  <View
    {...rest}
    style={[
      gap !== 'none' && gaps[gap],
      grow && styles.grow,
      wrap && styles.wrap,
      style,
      align && { alignItems: align },
      justify && { justifyContent: justify },
    ]}
  />
);

export const Row = ({ style, ...rest }: FlexProps) => (
  <Column {...rest} style={[styles.row, styles.level, style]} />
);

/** Lays its children out in equal columns. */
export const Tiles = ({
  columns,
  children,
}: {
  columns: number;
  children: ReactNode;
}) => (
  <View style={[styles.row, styles.wrap, styles.tiles]}>
    {Children.toArray(children)
      .filter(isValidElement)
      .map(child => (
        <View
          key={child.key}
          style={[
            styles.tile,
            { width: `${Math.floor(10_000 / columns) / 100}%` },
          ]}
        >
          {child}
        </View>
      ))}
  </View>
);

/** Puts `aside` next to its children where both fit, and under them where not. */
export const Beside = ({
  aside,
  children,
}: {
  aside: ReactNode;
  children: ReactNode;
}) =>
  aside ? (
    <Row wrap gap="xs">
      <View style={styles.half}>{children}</View>
      <Column gap="xs" style={styles.half}>
        {aside}
      </Column>
    </Row>
  ) : (
    children
  );

export const Divider = () => <View style={styles.divider} />;

const gaps = stylesByToken(space, gap => ({ gap }));

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  level: { alignItems: 'center' },
  grow: { flex: 1 },
  wrap: { flexWrap: 'wrap' },
  half: { flexBasis: 280, flexGrow: 1, flexShrink: 1 },
  tiles: { margin: -space.xs },
  tile: { padding: space.xs },
  divider: { height: 1, backgroundColor: colours.border },
});
