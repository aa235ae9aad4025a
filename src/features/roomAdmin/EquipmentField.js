import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { inputLimits } from '../../shared/api';
import { BottomSheet, Button, Chip, FieldFrame, FormField, Row } from '../../shared/ui';
import { formatEquipment, STANDARD_EQUIPMENT } from '../rooms/roomLabels';

function CustomEquipmentSheet({ onAdd, onClose }) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { name: '' } });
  const addItem = form.handleSubmit(({ name }) => {
    onClose();
    onAdd(name.trim());
  });
  return (
    <BottomSheet title={t('roomAdmin.equipment.otherTitle')} onClose={onClose}>
      <FormField
        autoFocus
        control={form.control}
        name="name"
        label={t('roomAdmin.equipment.name')}
        placeholder={t('roomAdmin.equipment.placeholder')}
        limits={inputLimits.RoomCreate.name}
        enterKeyHint="done"
        onSubmitEditing={() => addItem()}
      />
      <Button label={t('roomAdmin.equipment.add')} onPress={addItem} />
    </BottomSheet>
  );
}

export function EquipmentField({ control }) {
  const { t } = useTranslation();
  const [isAdding, setIsAdding] = useState(false);
  const { field } = useController({ control, name: 'equipment' });
  const equipment = field.value;
  const addItem = (item) => field.onChange([...new Set([...equipment, item])]);
  const removeItem = (item) => field.onChange(equipment.filter((other) => other !== item));
  return (
    <FieldFrame label={t('roomAdmin.equipment.title')}>
      <Row gap="sm" isWrapping>
        {[...new Set([...STANDARD_EQUIPMENT, ...equipment])].map((item) => (
          <Chip
            key={item}
            role="checkbox"
            label={formatEquipment(item)}
            isSelected={equipment.includes(item)}
            onPress={() => (equipment.includes(item) ? removeItem(item) : addItem(item))}
          />
        ))}
        {equipment.length < inputLimits.RoomCreate.equipment.maxItems && (
          <Button
            isCompact
            variant="plain"
            icon="plus"
            label={t('roomAdmin.equipment.other')}
            onPress={() => setIsAdding(true)}
          />
        )}
      </Row>
      {isAdding && <CustomEquipmentSheet onAdd={addItem} onClose={() => setIsAdding(false)} />}
    </FieldFrame>
  );
}
