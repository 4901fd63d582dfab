import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsWide } from '../../hooks/useIsWide';
import { useScreenInfo } from '../../navigation/screenInfo';
import { colours, space } from '../../theme/tokens';
import { PaddedContext, Page } from './Page';
import { SyncBanner } from './SyncBanner';
import { TopBar, type TopBarProps } from './TopBar';

interface Props extends TopBarProps {
  /** False where the body scrolls by itself, as a list or the grid does. */
  scroll?: boolean;
  fullWidth?: boolean;
  /** Stays in view under the body. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A screen that was left stays as it was drawn, so that it does not slow the next one. */
const WhileInView = memo(
  ({ children }: { inView: boolean; children: ReactNode }) => children,
  (_last, { inView }) => !inView,
);

export function Screen({
  scroll = true,
  fullWidth,
  footer,
  children,
  ...topBar
}: Props) {
  const { bottom } = useSafeAreaInsets();
  const { inView, goBack } = useScreenInfo();
  const hasTabBar = !useIsWide() && !goBack;
  return (
    <View
      role="main"
      style={[styles.screen, !hasTabBar && { paddingBottom: bottom }]}
    >
      <TopBar {...topBar} />
      {inView && <SyncBanner />}
      <WhileInView inView={inView}>
        {scroll ? (
          <Page fullWidth={fullWidth}>{children}</Page>
        ) : (
          <PaddedContext value={false}>{children}</PaddedContext>
        )}
      </WhileInView>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colours.page },
  footer: {
    gap: space.sm,
    padding: space.md,
    borderTopWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.card,
  },
});
