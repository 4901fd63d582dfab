import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, StyleSheet } from 'react-native';
import { space } from '../../theme/tokens';
import { useStore } from '../../utils/store';
import { Button } from '../Button';
import { Row } from '../layout';
import { Text } from '../Text';
import { openQuestion } from './confirm';
import { ModalFrame } from './ModalFrame';

export function ConfirmHost() {
  const { t } = useTranslation();
  const question = useStore(openQuestion);
  const [heldAnswer, holdAnswer] = useState<boolean>();
  if (!question) {
    return null;
  }
  // iOS cannot close or open another modal until this one has gone.
  const answer = Platform.OS === 'ios' ? holdAnswer : question.answer;
  return (
    <ModalFrame
      label={question.title}
      width={420}
      visible={heldAnswer === undefined}
      onClose={() => answer(false)}
      onDismiss={() => {
        holdAnswer(undefined);
        question.answer(heldAnswer ?? false);
      }}
    >
      <ScrollView contentContainerStyle={styles.body}>
        <Text variant="title" level={2}>
          {question.title}
        </Text>
        {question.message ? <Text muted>{question.message}</Text> : null}
        <Row wrap justify="flex-end" style={styles.buttons}>
          <Button
            variant="secondary"
            tone="neutral"
            label={question.cancel ?? t('common.cancel')}
            onPress={() => answer(false)}
          />
          <Button
            tone={question.destructive ? 'danger' : 'primary'}
            label={question.action}
            onPress={() => answer(true)}
          />
        </Row>
      </ScrollView>
    </ModalFrame>
  );
}

const styles = StyleSheet.create({
  body: { gap: space.sm, padding: space.lg },
  buttons: { marginTop: space.sm },
});
