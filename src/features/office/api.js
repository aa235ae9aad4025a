import { api } from '../../shared/api';

export const { useGetOfficeQuery } = api.enhanceEndpoints({
  endpoints: { getOffice: { providesTags: ['office'] } },
});
