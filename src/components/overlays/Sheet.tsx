import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useIsWide } from '../../hooks/useIsWide';
import { useScreenInfo } from '../../navigation/screenInfo';
import { colours, space } from '../../theme/tokens';
import { IconButton } from '../IconButton';
import { Column, Row } from '../layout';
import { PaddedContext } from '../screen/Page';
import { Text } from '../Text';
import { ModalFrame } from './ModalFrame';
import { Overlays } from './Overlays';

export interface SheetProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  footer?: ReactNode;
  /** False where the body is a list that scrolls by itself. */
  scroll?: boolean;
  width?: number;
  height?: number;
  children: ReactNode;
}

/** A bottom sheet on a phone and a dialog at a desk. It is open for as long as it is rendered. */
export function Sheet({
  title,
  subtitle,
  onClose,
  footer,
  scroll = true,
  width = 560,
  height,
  children,
}: SheetProps) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  if (!useScreenInfo().inView) {
    return null;
  }
  return (
    <ModalFrame
      label={title}
      width={width}
      height={height}
      docked={!isWide}
      onClose={onClose}
    >
      <Row style={styles.head}>
        <Column grow gap="none">
          <Text variant="title" level={2} numberOfLines={2}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" muted>
              {subtitle}
            </Text>
          ) : null}
        </Column>
        <IconButton
          plain
          icon="close"
          label={t('common.close')}
          onPress={onClose}
        />
      </Row>
      <PaddedContext value={scroll}>
        {scroll ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.body}
          >
            {children}
          </ScrollView>
        ) : (
          children
        )}
      </PaddedContext>
      {footer ? <Column style={styles.foot}>{footer}</Column> : null}
      <Overlays inSheet />
    </ModalFrame>
  );
}

const styles = StyleSheet.create({
  head: {
    padding: space.sm,
    paddingLeft: space.lg,
    borderBottomWidth: 1,
    borderColor: colours.border,
  },
  body: { gap: space.md, padding: space.lg },
  foot: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderColor: colours.border,
  },
});
