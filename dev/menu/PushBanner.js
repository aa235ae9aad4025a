import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices } from '../../src/shared/config/services';
import { spacing } from '../../src/shared/theme';
import { ListRow, RowGroup } from '../../src/shared/ui';

const VISIBLE_MS = 5000;

/** Stands in for the system's notification banner. */
export function PushBanner() {
  const { push } = useServices();
  const { top } = useSafeAreaInsets();
  const [receivedPush, setReceivedPush] = useState(null);

  useEffect(() => push.onReceive(setReceivedPush), [push]);

  useEffect(() => {
    if (!receivedPush) return undefined;
    const timeoutId = setTimeout(() => setReceivedPush(null), VISIBLE_MS);
    return () => clearTimeout(timeoutId);
  }, [receivedPush]);

  function openPush() {
    setReceivedPush(null);
    push.openPush(receivedPush);
  }

  if (!receivedPush) return null;
  return (
    <View style={[styles.banner, { top: top + spacing.sm }]}>
      <RowGroup>
        <ListRow
          testID="push-banner"
          icon="bell-ring-outline"
          title={receivedPush.title}
          subtitle={receivedPush.body}
          onPress={openPush}
        />
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { position: 'absolute', left: spacing.sm, right: spacing.sm },
});
