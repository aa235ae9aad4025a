// Fields whose value is picked in a sheet. They take `value` and `onChange`.
import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { formatLongDay } from '../../format';
import { useOfficeToday } from '../../state/clock';
import { spacing } from '../../theme';
import { Touchable } from '../controls/Touchable';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { CalendarSheet } from '../sheets/CalendarSheet';
import { OptionSheet } from '../sheets/OptionSheet';
import { FieldFrame, useFieldStyles } from './FieldFrame';

/** Shows `text`; a tap mounts `renderSheet(onClose)`. */
export function PickerField({
  label,
  text,
  placeholder,
  hint,
  errorMessage,
  icon = 'chevron-down',
  renderSheet,
}) {
  const fieldStyles = useFieldStyles();
  const [isOpen, setIsOpen] = useState(false);

  function openSheet() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <FieldFrame label={label} hint={hint} errorMessage={errorMessage}>
      <Touchable
        aria-label={`${label}: ${text || placeholder}`}
        onPress={openSheet}
        style={[fieldStyles.box, errorMessage && fieldStyles.invalidBox]}
      >
        <Text variant="input" color={text ? 'text' : 'textSecondary'} style={styles.text}>
          {text || placeholder}
        </Text>
        <Icon name={icon} size={20} />
      </Touchable>
      {isOpen && renderSheet(() => setIsOpen(false))}
    </FieldFrame>
  );
}

export function SelectField({ options, value, onChange, emptyMessage, isCompact, ...fieldProps }) {
  const sheetProps = { options, value, onChange, emptyMessage, isCompact };
  return (
    <PickerField
      text={options.find((option) => option.value === value)?.label}
      renderSheet={(onClose) => (
        <OptionSheet title={fieldProps.label} onClose={onClose} {...sheetProps} />
      )}
      {...fieldProps}
    />
  );
}

export function DateField({ value, minDay, maxDay, isDayDisabled, onChange, ...fieldProps }) {
  const today = useOfficeToday();
  const sheetProps = { value, minDay, maxDay, isDayDisabled, onChange };
  return (
    <PickerField
      icon="calendar-month-outline"
      text={value && formatLongDay(value, today)}
      renderSheet={(onClose) => (
        <CalendarSheet title={fieldProps.label} onClose={onClose} {...sheetProps} />
      )}
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, paddingVertical: spacing.md },
});
