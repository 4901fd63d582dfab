import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { RefreshControl, type ScrollViewProps, StyleSheet } from 'react-native';
import { useIsWide } from '../../hooks/useIsWide';
import { colours, sizes, space } from '../../theme/tokens';

/** Gives any scroll view or list a page's margins, keyboard handling and pull to refresh. */
export function usePageScrolling(fullWidth = false) {
  const queryClient = useQueryClient();
  const isWide = useIsWide();
  const [refreshing, setRefreshing] = useState(false);

  async function refresh() {
    setRefreshing(true);
    await queryClient.refetchQueries({ type: 'active' });
    setRefreshing(false);
  }

  return {
    automaticallyAdjustKeyboardInsets: true,
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: [
      styles.page,
      isWide && styles.wide,
      !fullWidth && styles.column,
    ],
    refreshControl: (
      <RefreshControl
        refreshing={refreshing}
        onRefresh={refresh}
        colors={[colours.primary]}
        tintColor={colours.primary}
      />
    ),
  } satisfies ScrollViewProps;
}

const styles = StyleSheet.create({
  page: { gap: space.md, padding: space.md, paddingBottom: space.xl },
  wide: { padding: space.lg },
  column: { width: '100%', maxWidth: sizes.content, alignSelf: 'center' },
});
