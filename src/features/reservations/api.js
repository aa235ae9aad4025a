import { api } from '../../shared/api';
import { createPagedQueryHook } from '../../shared/api/pagination';

export const RESERVATION_WRITE_TAGS = ['availability', 'charges', 'packages', 'reservations'];

export const {
  useCancelReservationMutation,
  useCreateReservationMutation,
  useGetReservationQuery,
  useQuoteReservationQuery,
  useUpdateReservationMutation,
} = api.enhanceEndpoints({
  endpoints: {
    getReservation: { providesTags: ['reservations'], keepUnusedDataFor: 0 },
    quoteReservation: { providesTags: ['office', 'packages', 'rooms'], keepUnusedDataFor: 0 },
    createReservation: { invalidatesTags: RESERVATION_WRITE_TAGS },
    updateReservation: { invalidatesTags: RESERVATION_WRITE_TAGS },
    cancelReservation: { invalidatesTags: RESERVATION_WRITE_TAGS },
  },
});

export const useReservationPages = createPagedQueryHook('listReservations', {
  providesTags: ['reservations'],
});
