import { useTranslation } from 'react-i18next';
import { formatCents, joinDetails } from '../../shared/format';
import { useWrite } from '../../shared/hooks/useWrite';
import { useCurrentMember } from '../../shared/state/session';
import { ConfirmSheet, InlineBanner } from '../../shared/ui';
import { useUpdateOrderMutation } from './api';
import { formatOrderLines } from './orderLabels';

/** @param {{ order: import('../../shared/api').Schemas['MemberOrderRead'] }} props */
export function CancelOrderSheet({ order, onClose }) {
  const { t } = useTranslation();
  const isOwnOrder = useCurrentMember().id === order.memberId;
  const cancellation = useWrite(useUpdateOrderMutation(), {
    successMessage: t('orders.cancel.success'),
    onSuccess: onClose,
  });
  return (
    <ConfirmSheet
      title={t('orders.cancel.title')}
      subtitle={joinDetails(
        !isOwnOrder && order.memberName,
        formatOrderLines(order),
        formatCents(order.totalCents),
      )}
      write={cancellation}
      confirmLabel={t('orders.cancel.action')}
      dismissLabel={t('orders.cancel.dismiss')}
      onConfirm={() => cancellation.submit({ id: order.id, body: { state: 'cancelled' } })}
      onClose={onClose}
    >
      {!cancellation.error && <InlineBanner message={t('orders.cancel.message')} />}
    </ConfirmSheet>
  );
}
