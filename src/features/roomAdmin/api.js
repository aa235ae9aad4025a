import { api } from '../../shared/api';
import { createPagedQueryHook } from '../../shared/api/pagination';

const ROOM_TAGS = ['rooms'];

export const {
  useCreateRoomMutation,
  useDeleteRoomMutation,
  useGetRoomQuery,
  useUpdateRoomMutation,
} = api.enhanceEndpoints({
  endpoints: {
    getRoom: { providesTags: ROOM_TAGS },
    createRoom: { invalidatesTags: ROOM_TAGS },
    updateRoom: { invalidatesTags: ROOM_TAGS },
    deleteRoom: { invalidatesTags: ROOM_TAGS },
  },
});

export const useRoomPages = createPagedQueryHook('listRooms', { providesTags: ROOM_TAGS });
export const useRoomReservationPages = createPagedQueryHook('listRoomReservations', {
  providesTags: ['reservations'],
});
