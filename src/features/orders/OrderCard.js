import { useTranslation } from 'react-i18next';
import { formatCents, getTimeOfDay, joinDetails } from '../../shared/format';
import {
  Button,
  Card,
  CardHeader,
  IconCircle,
  QuotedNote,
  StatusBadge,
  WriteButton,
  WriteFeedback,
} from '../../shared/ui';
import { ITEM_ICONS } from '../items/itemIcons';
import { buildOrderBadge, formatOrderLines, getBillableCents } from './orderLabels';

/**
 * An order in a member's history.
 * @param {{ order: import('../../shared/api').Schemas['MemberOrderRead'] }} props
 */
export function OrderCard({ order, onCancel, onRepeat }) {
  const { t } = useTranslation();
  const priceCents = getBillableCents(order);
  return (
    <Card>
      <CardHeader
        leading={<IconCircle {...ITEM_ICONS[order.lines[0].icon]} />}
        title={formatOrderLines(order, '\n')}
        subtitle={joinDetails(
          getTimeOfDay(order.createdAt),
          priceCents !== null && formatCents(priceCents),
        )}
        trailing={<StatusBadge {...buildOrderBadge(order)} />}
      />
      <QuotedNote note={order.note} />
      {order.state === 'sent' ? (
        <>
          <WriteButton
            isCompact
            variant="plainDanger"
            label={t('orders.cancel.action')}
            onPress={onCancel}
          />
          <WriteFeedback />
        </>
      ) : (
        <Button
          isCompact
          variant="tonal"
          icon="repeat"
          label={t('orders.history.repeat')}
          onPress={onRepeat}
        />
      )}
    </Card>
  );
}
