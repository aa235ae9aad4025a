import { api } from '../../shared/api';

export const {
  useCreateCalendarFeedMutation,
  useGetCalendarFeedQuery,
  useRevokeCalendarFeedMutation,
} = api.enhanceEndpoints({
  endpoints: {
    getCalendarFeed: { providesTags: ['members'], keepUnusedDataFor: 0 },
    createCalendarFeed: { invalidatesTags: ['members'] },
    revokeCalendarFeed: { invalidatesTags: ['members'] },
  },
});
