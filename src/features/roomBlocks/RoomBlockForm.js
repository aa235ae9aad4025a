import { useNavigation } from '@react-navigation/native';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { inputLimits } from '../../shared/api';
import { buildTimestamp, getDay, getTimeOfDay, getUtcOffset } from '../../shared/format';
import { useWrite } from '../../shared/hooks/useWrite';
import { FormField, FormScreen, InlineBanner } from '../../shared/ui';
import { RoomSelector } from '../reservations/RoomSelector';
import { useClearRefusalOnSlotChange } from '../reservations/useClearRefusalOnSlotChange';
import { useSlotSelection } from '../reservations/useSlotSelection';
import { hasConflict } from '../rooms/slots';
import { useCreateRoomBlockMutation } from './api';
import { DayAndTimeFields } from './DayAndTimeFields';

export function RoomBlockForm({ initialSlot, onSaved }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const selection = useSlotSelection({ initialSlot });
  const { roomId, start } = selection;
  const form = useForm({ defaultValues: { end: initialSlot.end, reason: '' } });
  const { field, fieldState } = useController({ control: form.control, name: 'end' });
  const slot = { roomId, start, end: field.value };
  const end = { day: getDay(field.value), time: getTimeOfDay(field.value) };
  const creation = useWrite(useCreateRoomBlockMutation(), {
    form,
    successMessage: t('roomBlocks.form.success'),
    onSuccess: onSaved,
  });
  useClearRefusalOnSlotChange(creation, slot);

  function selectEnd({ day, time }) {
    field.onChange(buildTimestamp(day, time, getUtcOffset(start)));
  }

  function selectStart({ day, time }) {
    selection.updateChoice({ day, startTime: time });
    if (day > end.day) selectEnd({ ...end, day });
  }

  return (
    <FormScreen
      title={t('roomBlocks.create')}
      form={form}
      write={creation}
      submitLabel={t('roomBlocks.form.submit')}
      onSubmit={(values) => creation.submit({ body: { roomId, start, ...values } })}
    >
      <RoomSelector selection={{ ...selection, ...slot }} />
      <DayAndTimeFields
        dayLabel={t('roomBlocks.form.firstDay')}
        timeLabel={t('reservations.form.start')}
        value={{ day: selection.day, time: selection.startTime }}
        onChange={selectStart}
      />
      <DayAndTimeFields
        dayLabel={t('roomBlocks.form.lastDay')}
        timeLabel={t('reservations.form.end')}
        value={end}
        minDay={selection.day}
        errorMessage={fieldState.error?.message}
        onChange={selectEnd}
      />
      {hasConflict(selection.slots, slot) && (
        <InlineBanner
          tone="orange"
          icon="calendar-clock-outline"
          title={t('roomBlocks.form.conflictTitle')}
          message={t('roomBlocks.form.conflictMessage')}
          onPress={() => navigation.navigate('DaySchedule', { day: selection.day })}
        />
      )}
      <FormField
        control={form.control}
        name="reason"
        label={t('roomBlocks.form.reason')}
        hint={t('roomBlocks.form.reasonHint')}
        limits={inputLimits.RoomBlockCreate.reason}
        enterKeyHint="done"
      />
    </FormScreen>
  );
}
