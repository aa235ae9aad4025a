import { createContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCooldown } from '../../shared/hooks/useCooldown';
import { QueryList, WriteFeedback } from '../../shared/ui';

const COOLDOWN_MS = 600;

export const StartCooldownContext = createContext(null);

/**
 * A QueryList of cards with a NextStateButton. The cards ignore touches for COOLDOWN_MS after a
 * press, because the second tap of a double tap would hit the card that has moved up.
 */
export function QueueList({ renderItem, ...listProps }) {
  const { t } = useTranslation();
  const cooldown = useCooldown(COOLDOWN_MS);
  return (
    <StartCooldownContext value={cooldown.start}>
      <QueryList
        header={<WriteFeedback offlineMessage={t('queues.offline')} />}
        isCard={() => true}
        renderItem={(item) => (
          <View collapsable={false} style={cooldown.isActive && styles.inert}>
            {renderItem(item)}
          </View>
        )}
        {...listProps}
      />
    </StartCooldownContext>
  );
}

const styles = StyleSheet.create({
  inert: { pointerEvents: 'none' },
});
