import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { inputLimits } from '../../shared/api';
import { formatAmount, parseAmountToCents } from '../../shared/format';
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

const NEW_ITEM_VALUES = { name: '', priceCents: '', icon: 'coffee', active: true };

/**
 * Edits `item`, or creates one.
 * @param {{ item?: import('../../shared/api').Schemas['ItemRead'] }} props
 */
export function ItemForm({ item, onDone }) {
  const { t } = useTranslation();
  const form = useForm({
    defaultValues: item ? { ...item, priceCents: formatAmount(item.priceCents) } : NEW_ITEM_VALUES,
  });
  const createMutation = useCreateItemMutation();
  const updateMutation = useUpdateItemMutation();
  const deleteMutation = useDeleteItemMutation();
  const save = useWrite(item ? updateMutation : createMutation, {
    form,
    successMessage: t('items.form.saved'),
    onSuccess: onDone,
  });

  function saveItem({ id, priceCents, ...values }) {
    return save.submit({ id, body: { ...values, priceCents: parseAmountToCents(priceCents) } });
  }

  function discardForm() {
    form.reset();
    onDone();
  }

  return (
    <FormScreen
      title={item?.name ?? t('items.create')}
      form={form}
      write={save}
      submitLabel={item && t('common.saveChanges')}
      onSubmit={saveItem}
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
      <Controller
        control={form.control}
        name="icon"
        render={({ field }) => <IconPicker value={field.value} onChange={field.onChange} />}
      />
      <Controller
        control={form.control}
        name="active"
        render={({ field }) => (
          <RowGroup>
            <SwitchRow
              title={t('items.active')}
              subtitle={t('items.form.activeHint')}
              value={field.value}
              onChange={field.onChange}
            />
          </RowGroup>
        )}
      />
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
          onSuccess={discardForm}
        />
      )}
    </FormScreen>
  );
}
