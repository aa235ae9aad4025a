import { api } from '../../shared/api';
import { createPagedQueryHook } from '../../shared/api/pagination';

// A visitor's arrival and the member's reply are read from the visitor alert.
const LIST_TAGS = ['alerts', 'visitors'];

export const {
  useCreateVisitorMutation,
  useDeleteVisitorMutation,
  useGetVisitorQuery,
  useRecordVisitorArrivalMutation,
  useUpdateVisitorMutation,
} = api.enhanceEndpoints({
  endpoints: {
    getVisitor: { keepUnusedDataFor: 0 },
    createVisitor: { invalidatesTags: ['visitors'] },
    deleteVisitor: { invalidatesTags: ['visitors'] },
    updateVisitor: { invalidatesTags: ['visitors'] },
    recordVisitorArrival: { invalidatesTags: LIST_TAGS },
  },
});

export const useVisitorPages = createPagedQueryHook('listVisitors', { providesTags: LIST_TAGS });
export const useTodayVisitorPages = createPagedQueryHook('listTodayVisitors', {
  providesTags: LIST_TAGS,
});
