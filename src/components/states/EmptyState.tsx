import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space, type Tone } from '../../theme/tokens';
import { type IconName, IconPlate } from '../Icon';
import { Column, Row } from '../layout';
import { Text } from '../Text';

interface Props {
  icon: IconName;
  tone?: Tone;
  title: string;
  /** What to do next. */
  message?: string;
  /** The buttons that do it. */
  children?: ReactNode;
}

export const EmptyState = ({ icon, tone, title, message, children }: Props) => (
  <Column
    align="center"
    gap="md"
    role={tone === 'danger' ? 'alert' : undefined}
    style={styles.state}
  >
    <IconPlate name={icon} tone={tone} size={64} />
    <Column gap="xs" style={styles.words}>
      <Text variant="heading" level={2} centred>
        {title}
      </Text>
      {message ? (
        <Text muted centred>
          {message}
        </Text>
      ) : null}
    </Column>
    {children ? (
      <Row wrap justify="center">
        {children}
      </Row>
    ) : null}
  </Column>
);

export function NoMatch({ typed }: { typed: string }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="magnify"
      tone="neutral"
      title={t('common.list.noMatchTitle', { typed })}
      message={t('common.list.noMatchMessage')}
    />
  );
}

const styles = StyleSheet.create({
  state: { paddingVertical: space.xl * 1.5, paddingHorizontal: space.lg },
  words: { width: '100%', maxWidth: 380 },
});
