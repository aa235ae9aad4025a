import { api } from '../../shared/api';

export const { useGetQueueCountsQuery } = api.enhanceEndpoints({
  endpoints: { getQueueCounts: { providesTags: ['orders', 'printJobs'] } },
});
