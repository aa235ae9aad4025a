import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { OpenOrdersBanner } from '../../features/home/OpenOrdersBanner';
import { ITEM_ICONS } from '../../features/items/itemIcons';
import { useCatalogue } from '../../features/items/useCatalogue';
import { useTargetMember } from '../../features/members/useTargetMember';
import { useCreateOrderMutation } from '../../features/orders/api';
import { CatalogueList } from '../../features/orders/CatalogueList';
import { useCart } from '../../features/orders/useCart';
import { inputLimits } from '../../shared/api';
import { formatCents } from '../../shared/format';
import { useWrite } from '../../shared/hooks/useWrite';
import {
  ActionBar,
  DiscardGuard,
  FormField,
  LinkButton,
  QueryContent,
  Screen,
  ScrollBody,
  StateMessage,
  WriteButton,
} from '../../shared/ui';

/** The optional parameter `quantities`, by item id, repeats an earlier order at today's prices. */
export function OrderScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { memberId, params, subtitle } = useTargetMember();
  const query = useCatalogue();
  const cart = useCart(query.items, route.params?.quantities);
  const form = useForm({ defaultValues: { note: '' } });
  const send = useWrite(useCreateOrderMutation(), {
    form,
    successMessage: t('orders.form.sent'),
    onSuccess: () => navigation.popTo('Orders', params),
  });
  const sendOrder = form.handleSubmit(({ note }) => {
    const input = { lines: cart.lines, note, memberId };
    return send.submit({ body: { ...input, expectedTotalCents: cart.totalCents } }, input);
  });
  const hasItems = query.items.length > 0;

  const renderForm = () => (
    <>
      {!memberId && <OpenOrdersBanner />}
      <CatalogueList items={query.items} cart={cart} />
      <FormField
        control={form.control}
        name="note"
        label={t('queues.note')}
        placeholder={t('orders.form.notePlaceholder')}
        hint={memberId ? t('orders.form.memberChargeHint') : t('orders.form.chargeHint')}
        limits={inputLimits.OrderCreate.note}
        enterKeyHint="done"
      />
    </>
  );
  const renderEmptyState = () => (
    <StateMessage
      {...ITEM_ICONS.coffee}
      title={t('items.empty.title')}
      message={t('orders.form.emptyMessage')}
    />
  );

  return (
    <Screen
      title={t('orders.form.title')}
      subtitle={subtitle}
      query={query}
      actions={
        <LinkButton
          label={t('orders.history.link')}
          onPress={() => navigation.navigate('Orders', params)}
        />
      }
      footer={
        hasItems && (
          <ActionBar
            write={send}
            title={formatCents(cart.totalCents)}
            subtitle={t('orders.form.itemCount', { count: cart.unitCount })}
          >
            <WriteButton
              write={send}
              label={t('orders.form.send')}
              disabled={cart.unitCount === 0}
              onPress={sendOrder}
            />
          </ActionBar>
        )
      }
    >
      <ScrollBody query={query}>
        <QueryContent query={query} errorTitle={t('items.error')}>
          {hasItems ? renderForm : renderEmptyState}
        </QueryContent>
      </ScrollBody>
      <DiscardGuard hasUnsavedInput={form.formState.isDirty && !send.isSuccess} />
    </Screen>
  );
}
