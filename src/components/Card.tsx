import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { radii, space, surfaces } from '../theme/tokens';
import { Column, Row } from './layout';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface HeadingProps {
  title?: string;
  /** Stands at the end of the title's line. */
  action?: ReactNode;
}

const Heading = ({ title, action }: HeadingProps) =>
  title ? (
    <Row>
      <Text grow variant="heading" level={2}>
        {title}
      </Text>
      {action}
    </Row>
  ) : null;

export function Card({
  title,
  action,
  style,
  children,
  ...rest
}: HeadingProps & ViewProps & { onPress?: () => void }) {
  const Frame = rest.onPress ? Tappable : View;
  return (
    <Frame {...rest} style={[styles.card, style]}>
      <Heading title={title} action={action} />
      {children}
    </Frame>
  );
}

/** A titled group that stands straight on the page. */
export const Section = ({
  children,
  ...heading
}: HeadingProps & { children: ReactNode }) => (
  <Column style={styles.section}>
    <Heading {...heading} />
    {children}
  </Column>
);

const styles = StyleSheet.create({
  card: {
    ...surfaces.card,
    borderRadius: radii.lg,
    padding: space.md,
    gap: space.sm,
  },
  section: { marginTop: space.xs },
});
