import { useGetOfficeQuery } from './api';

/** Returns the cached office settings, or undefined while they load. */
export function useOffice() {
  return useGetOfficeQuery(undefined, { refetchOnMountOrArgChange: false }).data;
}
