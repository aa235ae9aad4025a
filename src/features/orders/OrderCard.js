import { useTranslation } from 'react-i18next';
import { formatCents, getTimeOfDay, joinDetails } from '../../shared/format';
import { Button, Card, CardHeader, IconCircle, QuotedNote, StatusBadge } from '../../shared/ui';
import { ITEM_ICONS } from '../items/itemIcons';
import { buildOrderBadge, formatOrderLines } from './orderLabels';

/**
 * An order in a member's history.
 * @param {{ order: import('../../shared/api').Schemas['MemberOrderRead'] }} props
 */
export function OrderCard({ order, onCancel, onRepeat }) {
  const { t } = useTranslation();
  return (
    <Card>
      <CardHeader
        leading={<IconCircle {...ITEM_ICONS[order.lines[0].icon]} />}
        title={formatOrderLines(order, '\n')}
        subtitle={joinDetails(getTimeOfDay(order.createdAt), formatCents(order.totalCents))}
        trailing={<StatusBadge {...buildOrderBadge(order)} />}
      />
      <QuotedNote note={order.note} />
      {order.state === 'sent' ? (
        <Button
          isCompact
          variant="plainDanger"
          label={t('orders.cancel.action')}
          onPress={onCancel}
        />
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
