import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { addMinutes, getTimeOfDay } from '../../shared/format';
import { createStyleHook, spacing } from '../../shared/theme';
import { Column, Row, Text } from '../../shared/ui';
import { useAudience } from '../members/useAudience';
import { SLOT_MINUTES } from './slots';

const LEGEND_STATES = ['free', 'taken', 'own'];

/** Returns evenly spaced labels that fall on slot boundaries. */
function buildAxisLabels(slots) {
  const intervalCount = [4, 3, 5, 2, 1].find((count) => slots.length % count === 0);
  const intervalMinutes = (slots.length / intervalCount) * SLOT_MINUTES;
  return Array.from({ length: intervalCount + 1 }, (_, index) =>
    getTimeOfDay(addMinutes(slots[0].start, index * intervalMinutes)).replace(':00', ''),
  );
}

/**
 * An overview of a room's day. The slot buttons and time fields give the same data as text.
 * A segment is too narrow to be a button, so `onPressSlot` gets the slot nearest to a tap.
 */
export function Timeline({ slots, onPressSlot }) {
  const styles = useStyles();
  const width = useRef(0);

  function reportPressedSlot({ nativeEvent: { locationX } }) {
    const slot = slots[Math.floor((locationX / width.current) * slots.length)];
    if (slot) onPressSlot(slot);
  }

  if (slots.length === 0) return null;
  return (
    <Column
      gap="xs"
      aria-hidden
      style={styles.timeline}
      onLayout={({ nativeEvent }) => (width.current = nativeEvent.layout.width)}
      onStartShouldSetResponder={() => Boolean(onPressSlot)}
      onResponderRelease={reportPressedSlot}
    >
      <View style={styles.bar}>
        {slots.map((slot) => (
          <View key={slot.start} style={[styles.segment, styles[slot.state]]} />
        ))}
      </View>
      <Row justify="space-between">
        {buildAxisLabels(slots).map((label, index) => (
          <Text key={index} variant="caption" isTabular maxFontSizeMultiplier={1.3}>
            {label}
          </Text>
        ))}
      </Row>
    </Column>
  );
}

export function TimelineLegend() {
  const { t } = useTranslation();
  const audience = useAudience();
  const styles = useStyles();
  return (
    <Row aria-hidden gap="sm">
      {LEGEND_STATES.map((state) => (
        <Row key={state} gap="xs">
          <View style={[styles.swatch, styles[state]]} />
          <Text variant="caption">{t(`rooms.slotStates.${state}`, { context: audience })}</Text>
        </Row>
      ))}
    </Row>
  );
}

const useStyles = createStyleHook(({ colors, tones }) => ({
  // `box-only` makes `locationX` relative to the timeline, not to a segment.
  timeline: { marginVertical: -spacing.sm, paddingVertical: spacing.sm, pointerEvents: 'box-only' },
  bar: { flexDirection: 'row', gap: 2 },
  segment: { flex: 1, height: 10, borderRadius: 3 },
  swatch: { width: 10, height: 10, borderRadius: 3 },
  free: { backgroundColor: colors.available },
  taken: { backgroundColor: colors.inputBorder },
  own: { backgroundColor: colors.primary },
  past: { backgroundColor: tones.neutral.fill },
  selected: { backgroundColor: colors.primary },
  conflict: { backgroundColor: tones.red.solid },
}));
