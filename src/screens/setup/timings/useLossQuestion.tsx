import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiError } from '../../../api/errors';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/layout';
import { FirstFew } from '../../../components/lists/FirstFew';
import { Sheet } from '../../../components/overlays/Sheet';
import { Text } from '../../../components/Text';

/** Lists the fixed slots and unavailable times that a change of timings would lose, before it is saved. */
export function useLossQuestion() {
  const { t } = useTranslation();
  const [asked, setAsked] = useState<{
    refusal: ApiError;
    answer: (isAgreed: boolean) => void;
  }>();

  /** Gives nothing back if the user would rather keep them. */
  async function saveAsking<Saved>(
    save: (dropLost: boolean) => Promise<Saved>,
  ) {
    try {
      return await save(false);
    } catch (refusal) {
      if (!(refusal instanceof ApiError) || refusal.problems.length === 0) {
        throw refusal;
      }
      const isAgreed = await new Promise<boolean>(answer =>
        setAsked({ refusal, answer }),
      );
      setAsked(undefined);
      return isAgreed ? save(true) : undefined;
    }
  }

  const question = asked && (
    <Sheet
      title={asked.refusal.message}
      onClose={() => asked.answer(false)}
      footer={
        <Row wrap justify="flex-end">
          <Button
            variant="secondary"
            tone="neutral"
            label={t('common.cancel')}
            onPress={() => asked.answer(false)}
          />
          <Button
            tone="danger"
            label={t('setup.timings.lost.agree')}
            onPress={() => asked.answer(true)}
          />
        </Row>
      }
    >
      <FirstFew items={asked.refusal.problems} few={12}>
        {loss => <Text>{loss}</Text>}
      </FirstFew>
    </Sheet>
  );
  return { saveAsking, question };
}
