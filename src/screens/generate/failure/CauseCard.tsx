import type { Cause } from '@chalkweek/contract/report';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useApplyFix } from '../../../api/generation';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Column, Row } from '../../../components/layout';
import { Text } from '../../../components/Text';
import { useIsWide } from '../../../hooks/useIsWide';
import { colours, radii, space } from '../../../theme/tokens';
import { Mentions } from '../Mentions';
import { FixSheet } from './FixSheet';

interface Props {
  label: string;
  cause: Cause;
  jobId: string;
  causeIndex: number;
}

export function CauseCard({ label, cause, jobId, causeIndex }: Props) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const apply = useApplyFix();
  const [fixIndex, review] = useState<number | null>(null);
  const { message, mentions, fixes } = cause;
  const Line = isWide ? Row : Column;
  return (
    <Card>
      <Column gap="none">
        <Text variant="label" tone="danger" level={3}>
          {label}
        </Text>
        <Text variant="strong">{message}</Text>
      </Column>
      <Mentions mentions={mentions} />
      {fixes.length > 0 && (
        <Text variant="label" muted style={styles.fixesTitle}>
          {t('generate.failure.fixes', { count: fixes.length })}
        </Text>
      )}
      {fixes.map((fix, position) => (
        <Line key={position} style={styles.fix}>
          <Text grow={isWide} numberOfLines={4}>
            {fix.message}
          </Text>
          <Button
            variant={position === 0 ? 'primary' : 'secondary'}
            label={t('generate.failure.apply')}
            aria-label={`${t('generate.failure.apply')}: ${fix.message}`}
            onPress={() => review(position)}
          />
        </Line>
      ))}
      {fixIndex !== null && fixes[fixIndex] && (
        <FixSheet
          fix={fixes[fixIndex]}
          busy={apply.isPending}
          onClose={() => review(null)}
          onApply={() =>
            apply.run(
              { params: { jobId }, body: { causeIndex, fixIndex } },
              { toast: t('generate.failure.applied') },
            )
          }
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  fixesTitle: { marginTop: space.xs },
  fix: {
    paddingVertical: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radii.md,
    backgroundColor: colours.page,
  },
});
