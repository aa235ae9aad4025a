import { api } from '../../shared/api';
import { createPagedQueryHook } from '../../shared/api/pagination';

export const {
  useGetUnreadCountsQuery,
  useMarkAlertReadMutation,
  useMarkAllAlertsReadMutation,
  useReplyToAlertMutation,
} = api.enhanceEndpoints({
  endpoints: {
    getUnreadCounts: { providesTags: ['alerts', 'notices'] },
    markAlertRead: { invalidatesTags: ['alerts'] },
    markAllAlertsRead: { invalidatesTags: ['alerts'] },
    replyToAlert: { invalidatesTags: ['alerts'] },
  },
});

export const useAlertPages = createPagedQueryHook('listAlerts', { providesTags: ['alerts'] });
