import { api } from '../../shared/api';
import { createPagedQueryHook } from '../../shared/api/pagination';

export const { useCreateRoomBlockMutation, useDeleteRoomBlockMutation } = api.enhanceEndpoints({
  endpoints: {
    createRoomBlock: { invalidatesTags: ['availability'] },
    deleteRoomBlock: { invalidatesTags: ['availability'] },
  },
});

export const useRoomBlockPages = createPagedQueryHook('listRoomBlocks', {
  providesTags: ['availability', 'rooms'],
});
