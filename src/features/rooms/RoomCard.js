import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { formatCompactCents, getTimeOfDay } from '../../shared/format';
import { useIsLargeText } from '../../shared/hooks/useIsLargeText';
import { useOfficeNow } from '../../shared/state/clock';
import { createStyleHook, MIN_TOUCH_SIZE, radius, spacing } from '../../shared/theme';
import { Card, CARD_PADDING, Column, Icon, Text, Touchable } from '../../shared/ui';
import { useAudience } from '../members/useAudience';
import { findWaitlistEntry } from '../waitlist/findWaitlistEntry';
import { formatHourlyPrice } from './roomLabels';
import { RoomSummary } from './RoomSummary';
import { buildSlots } from './slots';
import { Timeline } from './Timeline';

function HourlyPrice({ room }) {
  const { t } = useTranslation();
  const styles = useStyles();
  if (useIsLargeText()) return <Text variant="label">{formatHourlyPrice(room)}</Text>;
  return (
    <Column style={styles.price}>
      <Text variant="bodyStrong">{formatCompactCents(room.hourlyPrice)}</Text>
      <Text variant="secondary">{t('rooms.perHour')}</Text>
    </Column>
  );
}

function SlotButton({ room, slot, isWaitlisted, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const audience = useAudience();
  const time = getTimeOfDay(slot.start);
  const stateLabel = isWaitlisted
    ? t('waitlist.waiting')
    : t(`rooms.slotStates.${slot.state}`, { context: audience });
  return (
    <Touchable
      aria-label={`${room.name}, ${time}, ${stateLabel}`}
      onPress={onPress}
      style={[styles.slot, styles[slot.state]]}
    >
      {isWaitlisted && <Icon name="bell" size={16} />}
      <Text variant="bodyStrong" isTabular style={styles[`${slot.state}Text`]}>
        {time}
      </Text>
    </Touchable>
  );
}

/**
 * @param {{
 *   availability: import('../../shared/api').Schemas['AvailabilityRead'],
 *   room: import('../../shared/api').Schemas['RoomAvailabilityRead'],
 * }} props
 */
export function RoomCard({ availability, room, waitlistEntries, onSelectSlot }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const slots = buildSlots({ availability, room, now: useOfficeNow() });
  const futureSlots = slots.filter((slot) => slot.state !== 'past');
  const scrollView = useRef(null);
  const contentWidth = useRef(0);

  /** Keeps the previous slot in view too, since a tap on the timeline is imprecise. */
  function scrollToSlot(slot) {
    const firstVisibleIndex = Math.max(0, futureSlots.indexOf(slot) - 1);
    const x = (contentWidth.current * firstVisibleIndex) / futureSlots.length;
    scrollView.current?.scrollTo({ x });
  }

  return (
    <Card>
      <RoomSummary room={room} trailing={<HourlyPrice room={room} />} />
      <Timeline slots={slots} onPressSlot={scrollToSlot} />
      {futureSlots.length === 0 ? (
        <Text variant="secondary">{t('rooms.noSlotsLeft')}</Text>
      ) : (
        <ScrollView
          // The key resets the scroll position when FlashList recycles the card.
          key={room.id}
          ref={scrollView}
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.scroller}
          contentContainerStyle={styles.slots}
          onContentSizeChange={(width) => (contentWidth.current = width)}
        >
          {futureSlots.map((slot) => (
            <SlotButton
              key={slot.start}
              room={room}
              slot={slot}
              isWaitlisted={Boolean(findWaitlistEntry(waitlistEntries, { room, slot }))}
              onPress={() => onSelectSlot({ room, slot, slots })}
            />
          ))}
        </ScrollView>
      )}
    </Card>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  price: { alignItems: 'flex-end' },
  scroller: { marginHorizontal: -CARD_PADDING },
  slots: { gap: 6, paddingHorizontal: CARD_PADDING },
  slot: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
  },
  free: { backgroundColor: colors.primaryContainer },
  freeText: { color: colors.primary },
  own: { backgroundColor: colors.primary },
  ownText: { color: colors.onPrimary },
  taken: { backgroundColor: colors.background },
  takenText: { color: colors.textSecondary, textDecorationLine: 'line-through' },
}));
