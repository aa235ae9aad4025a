import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { View } from 'react-native';
import { createStyleHook, spacing } from '../../theme';
import { FixedAreaFontScale } from '../../theme/fontScale';
import { OfflineBar } from '../states/OfflineBar';
import { SnackbarAnchor } from '../states/SnackbarAnchor';
import { WithoutBottomInset } from './insets';
import { ScreenHeader } from './ScreenHeader';

function useRefetchOnFocus(query) {
  const navigation = useNavigation();
  const refetch = query?.isUninitialized ? undefined : query?.refetch;
  useEffect(() => navigation.addListener('focus', () => refetch?.()), [navigation, refetch]);
}

/**
 * The frame of every screen. `header` replaces the default one of `title`, `subtitle` and
 * `actions`. `query` is the screen's main query: it is refetched on focus and dates the Offline
 * bar. `toolbar` stays fixed above the body, and `footer` below it.
 */
export function Screen({ header, title, subtitle, actions, query, toolbar, footer, children }) {
  const styles = useStyles();
  useRefetchOnFocus(query);
  return (
    <View style={styles.screen}>
      <FixedAreaFontScale>
        {header ?? <ScreenHeader title={title} subtitle={subtitle} actions={actions} />}
        <OfflineBar updatedAtMs={query?.fulfilledTimeStamp} isInset={Boolean(header)} />
        {toolbar && <View style={styles.toolbar}>{toolbar}</View>}
      </FixedAreaFontScale>
      <WithoutBottomInset isEnabled={Boolean(footer)}>
        <SnackbarAnchor style={styles.body}>{children}</SnackbarAnchor>
      </WithoutBottomInset>
      <FixedAreaFontScale>{footer}</FixedAreaFontScale>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  toolbar: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  body: { flex: 1 },
}));
