import { api } from '../../shared/api';
import { createPagedQueryHook } from '../../shared/api/pagination';

const QUOTE_TAGS = ['office', 'packages', 'rooms'];
const WRITE_TAGS = ['availability', 'charges', 'packages', 'reservations'];

export const {
  useCancelFollowingReservationsMutation,
  useCancelReservationMutation,
  useCreateReservationMutation,
  useCreateSeriesMutation,
  useGetReservationQuery,
  usePreviewSeriesCancellationQuery,
  usePreviewSeriesQuery,
  useQuoteReservationQuery,
  useUpdateReservationMutation,
} = api.enhanceEndpoints({
  endpoints: {
    getReservation: { providesTags: ['reservations'], keepUnusedDataFor: 0 },
    quoteReservation: { providesTags: QUOTE_TAGS, keepUnusedDataFor: 0 },
    previewSeries: { providesTags: [...QUOTE_TAGS, 'availability'], keepUnusedDataFor: 0 },
    previewSeriesCancellation: { providesTags: ['reservations'], keepUnusedDataFor: 0 },
    createReservation: { invalidatesTags: WRITE_TAGS },
    createSeries: { invalidatesTags: WRITE_TAGS },
    updateReservation: { invalidatesTags: WRITE_TAGS },
    cancelReservation: { invalidatesTags: WRITE_TAGS },
    cancelFollowingReservations: { invalidatesTags: WRITE_TAGS },
  },
});

export const useReservationPages = createPagedQueryHook('listReservations', {
  providesTags: ['reservations'],
});
