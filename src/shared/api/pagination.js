import { useMemo } from 'react';
import { api } from '.';
import { getEndpointDefinition } from './endpointDefinition';

export const MAX_REFETCHED_PAGE_COUNT = 10;

/** RTK Query refetches every loaded page in sequence. The dropped ones load again on scrolling. */
function limitRefetchedPages(_args, { getCacheEntry, updateCachedData }) {
  const { data, isFetchingNextPage } = getCacheEntry();
  if (isFetchingNextPage || !data || data.pages.length <= MAX_REFETCHED_PAGE_COUNT) return;
  updateCachedData(({ pages, pageParams }) => {
    pages.splice(MAX_REFETCHED_PAGE_COUNT);
    pageParams.splice(MAX_REFETCHED_PAGE_COUNT);
  });
}

/**
 * Adds a cursor-paged variant of the generated list endpoint `endpointName`, and returns its hook.
 * The hook's result also has `items` (of all loaded pages) and `firstPage`.
 */
export function createPagedQueryHook(endpointName, endpointOptions) {
  const pagedEndpointName = `${endpointName}Pages`;
  const definition = getEndpointDefinition(endpointName);
  api.injectEndpoints({
    overrideExisting: true,
    endpoints: (build) => ({
      [pagedEndpointName]: build.infiniteQuery({
        query: ({ queryArg, pageParam }) => definition.query({ ...queryArg, cursor: pageParam }),
        infiniteQueryOptions: {
          initialPageParam: null,
          getNextPageParam: (lastPage) => lastPage.nextCursor,
        },
        onQueryStarted: limitRefetchedPages,
        ...endpointOptions,
      }),
    }),
  });
  const { useInfiniteQuery } = api.endpoints[pagedEndpointName];

  return function usePagedQuery(args = {}, options = {}) {
    const query = useInfiniteQuery(args, options);
    const pages = query.currentData?.pages;
    const items = useMemo(() => pages?.flatMap((page) => page.items), [pages]);
    return { ...query, items, firstPage: pages?.[0] };
  };
}
