import { useState } from 'react';
import { useIsOnline } from '../state/network';

/**
 * Tracks which of `items` is open, and marks an unread item read when it opens.
 * `openedItem` follows the list, so a withdrawn item closes.
 */
export function useReadOnOpen([markRead], { items, isUnread }) {
  const isOnline = useIsOnline();
  const [openedId, setOpenedId] = useState(null);
  return {
    openedItem: items?.find((item) => item.id === openedId),
    closeItem: () => setOpenedId(null),
    openItem(item) {
      setOpenedId(item.id);
      if (isOnline && isUnread(item)) markRead({ id: item.id });
    },
  };
}
