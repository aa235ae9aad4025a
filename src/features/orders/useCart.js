import { useState } from 'react';

/** The chosen quantity of each of `items`. `initialQuantities` maps an item id to a quantity. */
export function useCart(items, initialQuantities = {}) {
  const [quantities, setQuantities] = useState(initialQuantities);
  const getQuantity = (item) => quantities[item.id] ?? 0;
  const chosenItems = items.filter((item) => getQuantity(item) > 0);
  const chosenIdCount = Object.values(quantities).filter((quantity) => quantity > 0).length;
  return {
    getQuantity,
    setQuantity: (item, quantity) => setQuantities({ ...quantities, [item.id]: quantity }),
    lines: chosenItems.map((item) => ({ itemId: item.id, qty: getQuantity(item) })),
    unitCount: chosenItems.reduce((sum, item) => sum + getQuantity(item), 0),
    totalCents: chosenItems.reduce((sum, item) => sum + getQuantity(item) * item.priceCents, 0),
    hasUnavailableItems: chosenIdCount > chosenItems.length,
  };
}
