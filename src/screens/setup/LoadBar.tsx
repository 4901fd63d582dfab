import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from '../../components/layout';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';

/** How full something is, as a bar and in words. Past 100 it turns red. */
export function LoadBar({
  caption,
  ...bar
}: ComponentProps<typeof ProgressBar> & { caption: string }) {
  const tone = bar.percent > 100 ? 'danger' : undefined;
  return (
    <Row>
      <Column grow>
        <ProgressBar {...bar} tone={tone} />
      </Column>
      <Text variant="label" muted tone={tone} style={styles.caption}>
        {caption}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  // Keeps a list's bars the same length.
  caption: { minWidth: 152, textAlign: 'right' },
});
