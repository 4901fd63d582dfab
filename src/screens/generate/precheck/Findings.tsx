import type { Finding } from '@chalkweek/contract/report';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Icon } from '../../../components/Icon';
import { FirstFew } from '../../../components/lists/FirstFew';
import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import { radii, space, type Tone, tones } from '../../../theme/tokens';
import { Mentions } from '../Mentions';

export const Findings = ({
  findings,
  tone,
}: {
  findings: Finding[];
  tone: Tone;
}) => (
  <FirstFew items={findings} few={4}>
    {({ message, mentions }) => (
      <Banner tone={tone} message={message}>
        <Mentions mentions={mentions} />
      </Banner>
    )}
  </FirstFew>
);

/** Folded at first: most real schools have some, and they stop nothing. */
export function Warnings({ warnings }: { warnings: Finding[] }) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const { ink } = tones.warning;
  return warnings.length === 0 ? null : (
    <>
      <Tappable
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
        style={styles.fold}
      >
        <Icon name="alert-outline" colour={ink} />
        <Text grow variant="label" tone="warning">
          {t('generate.precheck.warnings', { count: warnings.length })}
        </Text>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} colour={ink} />
      </Tappable>
      {isOpen && <Findings findings={warnings} tone="warning" />}
    </>
  );
}

const styles = StyleSheet.create({
  fold: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radii.md,
    backgroundColor: tones.warning.wash,
  },
});
