import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Column, Row } from '../../components/layout';
import { Mark } from '../../components/Mark';
import { Text } from '../../components/Text';
import { useIsWide } from '../../hooks/useIsWide';
import { colours, space } from '../../theme/tokens';
import { Pitch } from './Pitch';

interface Props {
  title: string;
  lead?: string;
  children?: ReactNode;
}

/** The frame of every screen that comes before a role is chosen. */
export function EntryFrame({ title, lead, children }: Props) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  return (
    <SafeAreaView role="main" style={styles.window}>
      <KeyboardAvoidingView behavior="padding" style={styles.side}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.page}
        >
          <Column gap="md" style={styles.form}>
            <Row>
              <Mark size={44} />
              <Text variant="title">{t('common.appName')}</Text>
            </Row>
            <Column gap="xs" style={styles.words}>
              <Text variant="figure" level={1}>
                {title}
              </Text>
              {lead ? <Text muted>{lead}</Text> : null}
            </Column>
            {children}
          </Column>
        </ScrollView>
      </KeyboardAvoidingView>
      {isWide && <Pitch />}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, flexDirection: 'row', backgroundColor: colours.card },
  side: { flex: 1 },
  page: { flexGrow: 1, justifyContent: 'center', padding: space.lg },
  form: { width: '100%', maxWidth: 400, alignSelf: 'center' },
  words: { marginTop: space.lg, marginBottom: space.xs },
});
