import { api } from '../../shared/api';
import { CACHE_TAGS } from '../../shared/api/baseApi';
import { createPagedQueryHook } from '../../shared/api/pagination';

export const {
  useDeleteMemberMutation,
  useGetDeletionStatusQuery,
  useRequestDeletionMutation,
  useWithdrawDeletionRequestMutation,
} = api.enhanceEndpoints({
  endpoints: {
    getDeletionStatus: { providesTags: ['invoices', 'members'], keepUnusedDataFor: 0 },
    deleteMember: { invalidatesTags: CACHE_TAGS },
    requestDeletion: { invalidatesTags: ['members'] },
    withdrawDeletionRequest: { invalidatesTags: ['members'] },
  },
});

export const useDeletionRequestPages = createPagedQueryHook('listDeletionRequests', {
  providesTags: ['members'],
});
