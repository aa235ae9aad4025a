import { api } from '../../shared/api';

export const { useGetAvailabilityQuery } = api.enhanceEndpoints({
  endpoints: { getAvailability: { providesTags: ['availability', 'office', 'rooms'] } },
});
