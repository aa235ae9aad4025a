import { useMemo } from 'react';
import { api } from '.';
import { getEndpointDefinition } from './endpointDefinition';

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
