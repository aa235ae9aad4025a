// Android's AsyncStorage cannot read a value over 2 MB.
export const MAX_PERSISTED_CHARACTERS = 500_000;

function keepFirstPage(data) {
  if (!data.pageParams) return data;
  return { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) };
}

/** Returns the part of the query cache to store: the newest results, up to a size limit. */
export function selectPersistedCache({ queries }) {
  const newestEntries = Object.entries(queries)
    .filter(([, entry]) => entry.data)
    .sort(([, first], [, second]) => second.fulfilledTimeStamp - first.fulfilledTimeStamp);
  const persistedQueries = {};
  let characterCount = 0;
  for (const [cacheKey, entry] of newestEntries) {
    // RTK Query drops a pending entry when it rehydrates, even one that has data.
    const result = { ...entry, status: 'fulfilled', error: undefined };
    result.data = keepFirstPage(entry.data);
    characterCount += cacheKey.length + JSON.stringify(result).length;
    if (characterCount > MAX_PERSISTED_CHARACTERS) break;
    persistedQueries[cacheKey] = result;
  }
  return { queries: persistedQueries, mutations: {}, provided: { tags: {}, keys: {} } };
}
