import { api } from '../../shared/api';
import { createPagedQueryHook } from '../../shared/api/pagination';

export const { useCreateOrderMutation, useUpdateOrderMutation } = api.enhanceEndpoints({
  endpoints: {
    // `items` reloads the prices after a refusal for a changed total.
    createOrder: { invalidatesTags: ['items', 'orders'] },
    updateOrder: { invalidatesTags: ['charges', 'orders'] },
  },
});

export const useOrderPages = createPagedQueryHook('listOrders', { providesTags: ['orders'] });
