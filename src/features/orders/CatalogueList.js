import { useTranslation } from 'react-i18next';
import { inputLimits } from '../../shared/api';
import { formatCents } from '../../shared/format';
import { useIsLargeText } from '../../shared/hooks/useIsLargeText';
import { InlineBanner, ListRow, QuantityStepper, RowGroup } from '../../shared/ui';
import { ITEM_ICONS } from '../items/itemIcons';

/** @param {{ items: import('../../shared/api').Schemas['ItemRead'][] }} props */
export function CatalogueList({ items, cart }) {
  const { t } = useTranslation();
  // With large text, an icon and an open stepper would break the words of the item's name.
  const showsIcons = !useIsLargeText();
  return (
    <>
      {cart.hasUnavailableItems && (
        <InlineBanner tone="orange" message={t('orders.form.unavailableItems')} />
      )}
      <RowGroup>
        {items.map((item) => (
          <ListRow
            key={item.id}
            {...(showsIcons && ITEM_ICONS[item.icon])}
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
