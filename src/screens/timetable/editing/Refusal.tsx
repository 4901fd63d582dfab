import type { Allowed } from '@chalkweek/engine/edit/drops';
import type { Names } from '@chalkweek/engine/names';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Column, Row } from '../../../components/layout';
import { Text } from '../../../components/Text';
import { useIsWide } from '../../../hooks/useIsWide';
import { radii, space, tones } from '../../../theme/tokens';
import type { Outcome } from './useEdits';
import { nameOf, trendOf } from './wording';

interface Props extends Outcome {
  names: Names;
  onAccept: (chain: Allowed) => void;
}

/** Why an edit was refused, and the chain of moves that would work, if there is one. */
export function Refusal({ message, chain, names, onAccept }: Props) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const maxHeight = useWindowDimensions().height / 6;
  const Offer = isWide ? Row : Column;
  return (
    <>
      <Banner tone="danger" message={message} />
      {chain && (
        <Offer gap="xs" style={styles.offer}>
          <Column grow={isWide} gap="none">
            <Text variant="label" tone="info">
              {t(`grid.chain.${trendOf(chain)}`, {
                count: chain.moves.length,
                points: Math.abs(chain.change),
              })}
            </Text>
            <ScrollView style={{ maxHeight }}>
              {chain.moves.map(({ piece, to }) => (
                <Text key={piece.key} variant="caption">
                  {t('grid.chain.step', {
                    lesson: nameOf(names, piece),
                    from: piece.isMissing
                      ? t('grid.tray.title')
                      : names.slot(piece.start),
                    to: to ? names.slot(to) : t('grid.tray.title'),
                  })}
                </Text>
              ))}
            </ScrollView>
          </Column>
          <Button
            tone="info"
            icon="shuffle-variant"
            label={t('grid.chain.accept', { count: chain.moves.length })}
            onPress={() => onAccept(chain)}
          />
        </Offer>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  offer: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radii.md,
    backgroundColor: tones.info.wash,
  },
});
