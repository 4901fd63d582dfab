import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colours, radii, space, surfaces } from '../../theme/tokens';
import { Column, Row } from '../layout';

const SLOW_AFTER_MS = 800;

/** The outline of what is loading, joined by a spinner if the wait goes on. */
export function Skeleton({ rows = 4 }: { rows?: number }) {
  const { t } = useTranslation();
  const [isSlow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), SLOW_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Column accessible role="progressbar" aria-label={t('common.loading')}>
      {Array.from({ length: rows }, (_, row) => (
        <Row key={row} style={styles.row}>
          <View style={styles.plate} />
          <Column grow>
            <View style={[styles.line, styles.long]} />
            <View style={styles.line} />
          </Column>
        </Row>
      ))}
      {isSlow && <ActivityIndicator aria-hidden color={colours.primary} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { ...surfaces.card, padding: space.md },
  plate: {
    width: 40,
    height: 40,
    borderRadius: radii.md,
    backgroundColor: colours.sunken,
  },
  line: {
    width: '35%',
    height: 10,
    borderRadius: radii.pill,
    backgroundColor: colours.sunken,
  },
  long: { width: '60%', backgroundColor: colours.border },
});
