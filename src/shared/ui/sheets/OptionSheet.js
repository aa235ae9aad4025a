import { ChipGrid } from '../controls/ChipGroup';
import { Icon } from '../display/Icon';
import { ListRow } from '../display/ListRow';
import { Text } from '../display/Text';
import { RowGroup } from '../layout/Card';
import { BottomSheet } from './BottomSheet';

function OptionRows({ label, options, value, onChange }) {
  return (
    <RowGroup role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <ListRow
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          icon={option.icon}
          tone={option.tone}
          title={option.label}
          subtitle={option.description}
          trailing={option.value === value && <Icon name="check" color="primary" />}
          onPress={() => onChange(option.value)}
        />
      ))}
    </RowGroup>
  );
}

/**
 * Picks one of `options` ({ value, label, description, icon, tone }), then closes.
 * `isCompact` shows short labels, such as times, as a grid of chips.
 */
export function OptionSheet({ title, options, value, emptyMessage, isCompact, onChange, onClose }) {
  const Options = isCompact ? ChipGrid : OptionRows;

  function selectOption(selectedValue) {
    onClose();
    onChange(selectedValue);
  }

  return (
    <BottomSheet title={title} onClose={onClose}>
      {options.length === 0 ? (
        <Text color="textSecondary">{emptyMessage}</Text>
      ) : (
        <Options label={title} options={options} value={value} onChange={selectOption} />
      )}
    </BottomSheet>
  );
}
