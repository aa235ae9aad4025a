import { api } from '../../shared/api';
import { createPagedQueryHook } from '../../shared/api/pagination';

const TAGS = ['rooms'];

export const {
  useCreateRoomMutation,
  useDeleteRoomMutation,
  useGetRoomQuery,
  useUpdateRoomMutation,
} = api.enhanceEndpoints({
  endpoints: {
    getRoom: { providesTags: TAGS },
    createRoom: { invalidatesTags: TAGS },
    updateRoom: { invalidatesTags: TAGS },
    deleteRoom: { invalidatesTags: TAGS },
  },
});

export const useRoomPages = createPagedQueryHook('listRooms', { providesTags: TAGS });
export const useRoomReservationPages = createPagedQueryHook('listRoomReservations', {
  providesTags: ['reservations'],
});
