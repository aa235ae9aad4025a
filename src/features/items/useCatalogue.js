import { useEffect, useMemo } from 'react';
import { useItemPages } from './api';
import { ITEM_ICONS } from './itemIcons';

const PAGE_SIZE = 100;
const ICON_NAMES = Object.keys(ITEM_ICONS);

function compareItems(first, second) {
  return (
    second.active - first.active || ICON_NAMES.indexOf(first.icon) - ICON_NAMES.indexOf(second.icon)
  );
}

/** Loads every page of the catalogue. `items` has the active ones first, grouped by icon. */
export function useCatalogue({ includeInactive } = {}) {
  const query = useItemPages({ includeInactive, limit: PAGE_SIZE });
  const { items, hasNextPage, isFetching, isError, fetchNextPage } = query;

  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) fetchNextPage();
  }, [hasNextPage, isFetching, isError, fetchNextPage]);

  return { ...query, items: useMemo(() => [...(items ?? [])].sort(compareItems), [items]) };
}
