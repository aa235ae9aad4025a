import { api } from '../../shared/api';

export const { useGetHomeQuery } = api.enhanceEndpoints({
  endpoints: { getHome: { providesTags: ['packages', 'reservations'] } },
});
