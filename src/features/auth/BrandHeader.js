import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Circle, Path, Rect, Svg } from 'react-native-svg';
import { spacing, useTheme } from '../../shared/theme';
import { Column, GradientHeader, Text } from '../../shared/ui';

const COMPACT_WINDOW_HEIGHT = 700;

export function BrandHeader() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  return (
    <GradientHeader>
      <Column gap={isCompact ? 'sm' : 'xl'} style={isCompact ? styles.compact : styles.spacious}>
        <Svg width={64} height={64} viewBox="0 0 64 64" aria-hidden>
          <Rect width={64} height={64} rx={16} fill={colors.headerButton} />
          <Path
            d="M14 46h12V36h12V26h12"
            fill="none"
            stroke={colors.logoMark}
            strokeWidth={6}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
          <Circle cx={21} cy={21} r={5} fill={colors.logoDot} />
        </Svg>
        <Column>
          <Text variant="figure" color="onHeader">
            Mezanino
          </Text>
          <Text color="onHeader">{t('auth.tagline')}</Text>
        </Column>
      </Column>
    </GradientHeader>
  );
}

const styles = StyleSheet.create({
  compact: { padding: spacing.sm },
  spacious: { paddingHorizontal: spacing.sm, paddingTop: 56, paddingBottom: 28 },
});
