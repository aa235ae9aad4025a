import { useNavigation } from '@react-navigation/native';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { inputLimits } from '../../shared/api';
import { formatAmount, parseAmountToCents } from '../../shared/format';
import { buildSaveArgs, discardEdits, useRecordForm } from '../../shared/hooks/useRecordForm';
import { useWrite } from '../../shared/hooks/useWrite';
import {
  ChipGroup,
  FieldFrame,
  FieldRow,
  FormField,
  FormScreen,
  IntegerField,
  ListRow,
  MoneyField,
  RowGroup,
  SwitchRow,
} from '../../shared/ui';
import { useCreateRoomMutation, useUpdateRoomMutation } from './api';
import { EquipmentField } from './EquipmentField';
import { RoomDeletionButton } from './RoomDeletionButton';

const LIMITS = inputLimits.RoomCreate;
const DEFAULT_EQUIPMENT = { meeting: ['tv', 'projector', 'conferencing'], executive: [] };

function buildFormValues(room) {
  return {
    name: room?.name ?? '',
    type: room?.type ?? 'meeting',
    capacity: room ? String(room.capacity) : '',
    hourlyPrice: room ? formatAmount(room.hourlyPrice) : '',
    equipment: room?.equipment ?? DEFAULT_EQUIPMENT.meeting,
    packageEligible: room?.packageEligible ?? true,
    active: room?.active ?? true,
  };
}

/** The equipment of a new room follows its type until the admin edits it. */
function RoomTypeField({ form, isNewRoom }) {
  const { t } = useTranslation();
  const { field } = useController({ control: form.control, name: 'type' });

  function changeType(type) {
    const isUnedited = form.getValues('equipment').join() === DEFAULT_EQUIPMENT[field.value].join();
    if (isNewRoom && isUnedited) form.setValue('equipment', DEFAULT_EQUIPMENT[type]);
    field.onChange(type);
  }

  return (
    <FieldFrame label={t('roomAdmin.form.type')}>
      <ChipGroup
        isWrapping
        label={t('roomAdmin.form.type')}
        options={Object.keys(DEFAULT_EQUIPMENT).map((value) => ({
          value,
          label: t(`rooms.types.${value}`),
        }))}
        value={field.value}
        onChange={changeType}
      />
    </FieldFrame>
  );
}

function RoomSwitch({ control, name }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name });
  return (
    <SwitchRow
      title={t(`roomAdmin.switches.${name}.title`)}
      subtitle={t(`roomAdmin.switches.${name}.${field.value ? 'on' : 'off'}`)}
      value={field.value}
      onChange={field.onChange}
    />
  );
}

/**
 * Edits `room`, or creates one.
 * @param {{ room?: import('../../shared/api').Schemas['RoomRead'] }} props
 */
export function RoomForm({ room, onDone }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useRecordForm(buildFormValues(room));
  const { control } = form;
  const createMutation = useCreateRoomMutation();
  const updateMutation = useUpdateRoomMutation();
  const save = useWrite(room ? updateMutation : createMutation, {
    form,
    successMessage: t('roomAdmin.form.saved'),
    onSuccess: onDone,
  });

  function submitRoom(values) {
    const capacity = Number(values.capacity);
    const hourlyPrice = parseAmountToCents(values.hourlyPrice);
    return save.submit(buildSaveArgs(room, { ...values, capacity, hourlyPrice }));
  }

  function openReservations() {
    navigation.navigate('RoomReservations', { roomId: room.id });
  }

  function closeAfterDeletion() {
    discardEdits(form);
    onDone();
  }

  return (
    <FormScreen
      title={room?.name ?? t('roomAdmin.add')}
      form={form}
      write={save}
      submitLabel={room && t('common.saveChanges')}
      onSubmit={submitRoom}
    >
      <FormField
        control={control}
        name="name"
        label={t('common.name')}
        limits={LIMITS.name}
        autoCapitalize="words"
      />
      <RoomTypeField form={form} isNewRoom={!room} />
      <FieldRow>
        <IntegerField
          control={control}
          name="capacity"
          label={t('roomAdmin.form.capacity')}
          limits={LIMITS.capacity}
        />
        <MoneyField
          control={control}
          name="hourlyPrice"
          label={t('roomAdmin.form.price')}
          hint={room && t('roomAdmin.form.priceHint')}
          limits={LIMITS.hourlyPrice}
        />
      </FieldRow>
      <EquipmentField control={control} />
      <RowGroup>
        <RoomSwitch control={control} name="packageEligible" />
        {room && <RoomSwitch control={control} name="active" />}
        {room && <ListRow title={t('roomAdmin.reservations.title')} onPress={openReservations} />}
      </RowGroup>
      {room && (
        <RoomDeletionButton
          room={room}
          onOpenReservations={openReservations}
          onDeleted={closeAfterDeletion}
        />
      )}
    </FormScreen>
  );
}
