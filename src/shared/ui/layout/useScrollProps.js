import { useScrollToTop } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { RefreshControl } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing, useTheme } from '../../theme';

/** Returns the props that every scrolling body shares: padding, pull to refresh and scroll to top. */
export function useScrollProps(query) {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const ref = useRef(null);
  useScrollToTop(ref);

  async function refreshQuery() {
    setIsRefreshing(true);
    await query.refetch();
    setIsRefreshing(false);
  }

  return {
    ref,
    contentContainerStyle: {
      paddingHorizontal: spacing.lg,
      paddingTop: spacing.md,
      paddingBottom: bottom + spacing.lg,
    },
    refreshControl: query && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={refreshQuery}
        colors={[colors.primary]}
        tintColor={colors.primary}
        progressBackgroundColor={colors.card}
      />
    ),
  };
}
