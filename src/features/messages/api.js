import { api } from '../../shared/api';
import { createPagedQueryHook } from '../../shared/api/pagination';

export const useMessagePages = createPagedQueryHook('listMessages', { providesTags: ['messages'] });

export const { useCreateMessageMutation } = api.enhanceEndpoints({
  endpoints: { createMessage: { invalidatesTags: ['alerts', 'messages'] } },
});
