import { api } from '../../shared/api';
import { createPagedQueryHook } from '../../shared/api/pagination';

const ITEM_TAGS = ['items'];

export const {
  useCreateItemMutation,
  useDeleteItemMutation,
  useGetItemQuery,
  useUpdateItemMutation,
} = api.enhanceEndpoints({
  endpoints: {
    getItem: { providesTags: ITEM_TAGS, keepUnusedDataFor: 0 },
    createItem: { invalidatesTags: ITEM_TAGS },
    updateItem: { invalidatesTags: ITEM_TAGS },
    deleteItem: { invalidatesTags: ITEM_TAGS },
  },
});

export const useItemPages = createPagedQueryHook('listItems', { providesTags: ITEM_TAGS });
