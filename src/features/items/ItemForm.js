import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { inputLimits } from '../../shared/api';
import { formatAmount, parseAmountToCents } from '../../shared/format';
import { buildSaveArgs, discardEdits, useRecordForm } from '../../shared/hooks/useRecordForm';
import { useWrite } from '../../shared/hooks/useWrite';
import {
  ConfirmedAction,
  FormField,
  FormScreen,
  MoneyField,
  RowGroup,
  SwitchRow,
} from '../../shared/ui';
import { useCreateItemMutation, useDeleteItemMutation, useUpdateItemMutation } from './api';
import { IconPicker } from './IconPicker';

function buildFormValues(item) {
  return {
    name: item?.name ?? '',
    priceCents: item ? formatAmount(item.priceCents) : '',
    icon: item?.icon ?? 'coffee',
    active: item?.active ?? true,
  };
}

/**
 * Edits `item`, or creates one.
 * @param {{ item?: import('../../shared/api').Schemas['ItemRead'] }} props
 */
export function ItemForm({ item, onDone }) {
  const { t } = useTranslation();
  const form = useRecordForm(buildFormValues(item));
  const { field: icon } = useController({ control: form.control, name: 'icon' });
  const { field: active } = useController({ control: form.control, name: 'active' });
  const createMutation = useCreateItemMutation();
  const updateMutation = useUpdateItemMutation();
  const deleteMutation = useDeleteItemMutation();
  const save = useWrite(item ? updateMutation : createMutation, {
    form,
    successMessage: t('items.form.saved'),
    onSuccess: onDone,
  });

  function submitItem(values) {
    const priceCents = parseAmountToCents(values.priceCents);
    return save.submit(buildSaveArgs(item, { ...values, priceCents }));
  }

  function closeAfterDeletion() {
    discardEdits(form);
    onDone();
  }

  return (
    <FormScreen
      title={item?.name ?? t('items.create')}
      form={form}
      write={save}
      submitLabel={item && t('common.saveChanges')}
      onSubmit={submitItem}
    >
      <FormField
        control={form.control}
        name="name"
        label={t('common.name')}
        limits={inputLimits.ItemCreate.name}
      />
      <MoneyField
        control={form.control}
        name="priceCents"
        label={t('items.form.price')}
        hint={item && t('items.form.priceHint')}
        limits={inputLimits.ItemCreate.priceCents}
      />
      <IconPicker value={icon.value} onChange={icon.onChange} />
      <RowGroup>
        <SwitchRow
          title={t('items.active')}
          subtitle={t('items.form.activeHint')}
          value={active.value}
          onChange={active.onChange}
        />
      </RowGroup>
      {item && (
        <ConfirmedAction
          mutation={deleteMutation}
          args={{ id: item.id }}
          label={t('items.delete.action')}
          title={t('items.delete.title', { name: item.name })}
          consequence={t('items.delete.message')}
          successMessage={({ isArchived }) =>
            isArchived ? t('items.delete.archived') : t('items.delete.deleted')
          }
          onSuccess={closeAfterDeletion}
        />
      )}
    </FormScreen>
  );
}
