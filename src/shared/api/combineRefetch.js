/** Returns `mainQuery` with a `refetch` that also refetches `otherQueries`. */
export function combineRefetch(mainQuery, ...otherQueries) {
  const refetch = () => Promise.all([mainQuery, ...otherQueries].map((query) => query.refetch()));
  return { ...mainQuery, refetch };
}
