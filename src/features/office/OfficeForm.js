import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { formatAmount, parseAmountToCents } from '../../shared/format';
import { selectChanges, useRecordForm } from '../../shared/hooks/useRecordForm';
import { useWrite } from '../../shared/hooks/useWrite';
import { FormScreen } from '../../shared/ui';
import { useUpdateOfficeMutation } from './api';
import { PRICE_FIELD_NAMES } from './settingsFields';

const SCHEDULE_FIELD_NAMES = ['closedDates', 'openingHours', 'timeZone'];

function pickFields(source, fieldNames, convertPrice) {
  return Object.fromEntries(
    fieldNames.map((name) => [
      name,
      PRICE_FIELD_NAMES.includes(name) ? convertPrice(source[name]) : source[name],
    ]),
  );
}

/**
 * The form of one entry of SETTINGS_SECTIONS.
 * @param {{ office: import('../../shared/api').Schemas['OfficeRead'] }} props
 */
export function OfficeForm({ office, section: { name, fieldNames, Fields } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useRecordForm(pickFields(office, fieldNames, formatAmount));
  const editsSchedule = fieldNames.some((fieldName) => SCHEDULE_FIELD_NAMES.includes(fieldName));
  const save = useWrite(useUpdateOfficeMutation(), {
    form,
    successMessage: t('office.saved'),
    onSuccess({ affectedReservations }) {
      if (editsSchedule && affectedReservations.length > 0)
        navigation.replace('AffectedReservations');
      else navigation.goBack();
    },
  });

  function submitSettings(values) {
    const settings = pickFields(values, fieldNames, parseAmountToCents);
    return save.submit({ body: selectChanges(office, settings) });
  }

  return (
    <FormScreen
      title={t(`office.sections.${name}`)}
      form={form}
      write={save}
      onSubmit={submitSettings}
    >
      <Fields control={form.control} office={office} />
    </FormScreen>
  );
}
