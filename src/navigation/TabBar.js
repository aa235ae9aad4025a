import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsNarrowWindow } from '../shared/hooks/useIsNarrowWindow';
import { createStyleHook, radius, spacing } from '../shared/theme';
import { useMaxCellFontScale } from '../shared/theme/fontScale';
import { Icon, TAB_LIST_PROPS, TAB_ROLE, Text, Touchable } from '../shared/ui';

const MAX_BADGE_COUNT = 99;
const useNoBadgeCount = () => 0;

function TabButton({
  labelKey,
  icon,
  activeIcon = icon,
  useBadgeCount = useNoBadgeCount,
  isActive,
  onPress,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const badgeCount = useBadgeCount();
  const isNarrow = useIsNarrowWindow();
  const maxFontScale = useMaxCellFontScale();
  const regularVariant = isActive ? 'badge' : 'caption';
  const label = t(labelKey);
  const color = isActive ? 'primary' : 'textSecondary';
  return (
    <Touchable
      role={TAB_ROLE}
      aria-selected={isActive}
      aria-label={badgeCount > 0 ? `${label}, ${badgeCount}` : label}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={[styles.indicator, isActive && styles.activeIndicator]}>
        <Icon name={isActive ? activeIcon : icon} size={24} color={color} />
        {badgeCount > 0 && (
          <View style={styles.badge}>
            <Text variant="badge" color="onDanger" allowFontScaling={false}>
              {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
            </Text>
          </View>
        )}
      </View>
      <Text
        variant={isNarrow ? 'narrowTab' : regularVariant}
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={maxFontScale}
      >
        {label}
      </Text>
    </Touchable>
  );
}

export function TabBar({ state, descriptors, navigation }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();

  function selectTab(route) {
    // On this event, useScrollToTop scrolls the tab that is already active.
    navigation.emit({ type: 'tabPress', target: route.key });
    navigation.navigate(route.name);
  }

  return (
    <View {...TAB_LIST_PROPS} style={[styles.bar, { paddingBottom: bottom }]}>
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          {...descriptors[route.key].options}
          isActive={index === state.index}
          onPress={() => selectTab(route)}
        />
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.sm },
  indicator: {
    width: 56,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
  activeIndicator: { backgroundColor: colors.primaryContainer },
  badge: {
    position: 'absolute',
    top: -3,
    left: 30,
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: 1,
    borderRadius: radius.pill,
    backgroundColor: colors.danger,
  },
}));
