import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text } from '../display/Text';
import { Row } from '../layout/Stack';
import { IconButton } from './IconButton';

const BUTTON_PROPS = { isFilled: true, fill: 'primaryContainer', color: 'primary' };

/** At 0 only the plus button shows. `label` names the quantity for screen readers. */
export function QuantityStepper({ label, value, min = 0, max, onChange }) {
  const { t } = useTranslation();
  return (
    <Row gap="xs">
      {value > 0 && (
        <>
          <IconButton
            {...BUTTON_PROPS}
            icon="minus"
            label={t('common.decrease', { label })}
            disabled={value <= min}
            onPress={() => onChange(value - 1)}
          />
          <Text variant="section" align="center" isTabular aria-live="polite" style={styles.value}>
            {value}
          </Text>
        </>
      )}
      <IconButton
        {...BUTTON_PROPS}
        icon="plus"
        label={t('common.increase', { label })}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  value: { minWidth: 24 },
});
