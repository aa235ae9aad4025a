import { api } from '../../shared/api';

export const { useGetOfficeQuery, useListAffectedReservationsQuery, useUpdateOfficeMutation } =
  api.enhanceEndpoints({
    endpoints: {
      getOffice: { providesTags: ['office'] },
      listAffectedReservations: { providesTags: ['office', 'reservations'], keepUnusedDataFor: 0 },
      updateOffice: { invalidatesTags: ['office'] },
    },
  });
