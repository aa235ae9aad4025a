import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radius, spacing, useTheme } from '../../shared/theme';
import { Icon, Row, Text, Touchable } from '../../shared/ui';
import { ENTRY_ICONS } from '../alerts/alertLabels';

export function EntryTypeSelector({ value, onChange }) {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const selectedTone = { fill: colors.primary, text: colors.onPrimary };
  return (
    <Row role="radiogroup" aria-label={t('reception.form.type')} gap="sm" align="stretch">
      {Object.entries(ENTRY_ICONS).map(([entryType, { icon, tone }]) => {
        const isSelected = entryType === value;
        const { fill, text } = isSelected ? selectedTone : tones[tone];
        return (
          <Touchable
            key={entryType}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(entryType)}
            style={[styles.tile, { backgroundColor: fill }]}
          >
            <Icon name={icon} size={24} color={text} />
            <Text variant="label" color={text} maxFontSizeMultiplier={1.1}>
              {t(`reception.types.${entryType}`)}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
  },
});
