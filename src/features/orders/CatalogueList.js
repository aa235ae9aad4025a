import { useTranslation } from 'react-i18next';
import { inputLimits } from '../../shared/api';
import { formatCents } from '../../shared/format';
import { useIsNarrowWindow } from '../../shared/hooks/useIsNarrowWindow';
import { InlineBanner, ListRow, QuantityStepper, RowGroup } from '../../shared/ui';
import { ITEM_ICONS } from '../items/itemIcons';

export function CatalogueList({ items, cart }) {
  const { t } = useTranslation();
  // In a narrow window, an icon and an open stepper leave no room for the item's name.
  const isNarrow = useIsNarrowWindow();
  return (
    <>
      {cart.hasUnavailableItems && (
        <InlineBanner tone="orange" message={t('orders.form.unavailableItems')} />
      )}
      <RowGroup>
        {items.map((item) => (
          <ListRow
            key={item.id}
            {...(isNarrow && cart.getQuantity(item) > 0 ? {} : ITEM_ICONS[item.icon])}
            title={item.name}
            subtitle={formatCents(item.priceCents)}
            trailing={
              <QuantityStepper
                label={item.name}
                value={cart.getQuantity(item)}
                max={inputLimits.OrderLineCreate.qty.maximum}
                onChange={(quantity) => cart.setQuantity(item, quantity)}
              />
            }
          />
        ))}
      </RowGroup>
    </>
  );
}
