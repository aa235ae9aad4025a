import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { createStyleHook, radius, spacing } from '../../shared/theme';
import { FieldFrame, IconCircle, Row, Text, Touchable } from '../../shared/ui';
import { ITEM_ICONS } from './itemIcons';

const MIN_OPTION_WIDTH = 80;

export function IconPicker({ value, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const flexBasis = MIN_OPTION_WIDTH * Math.max(1, fontScale);
  return (
    <FieldFrame label={t('items.form.icon')}>
      <Row role="radiogroup" aria-label={t('items.form.icon')} align="stretch" gap="sm" isWrapping>
        {Object.entries(ITEM_ICONS).map(([name, iconProps]) => (
          <Touchable
            key={name}
            role="radio"
            aria-checked={name === value}
            onPress={() => onChange(name)}
            style={[styles.option, { flexBasis }, name === value && styles.selected]}
          >
            <IconCircle {...iconProps} />
            <Text variant={name === value ? 'badge' : 'caption'} align="center">
              {t(`items.icons.${name}`)}
            </Text>
          </Touchable>
        ))}
      </Row>
    </FieldFrame>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  option: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
}));
