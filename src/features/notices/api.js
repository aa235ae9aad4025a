import { api } from '../../shared/api';
import { createPagedQueryHook } from '../../shared/api/pagination';

const NOTICE_TAGS = ['notices'];

export const {
  useCreateNoticeMutation,
  useGetNoticeQuery,
  useMarkAllNoticesReadMutation,
  useMarkNoticeReadMutation,
  useUpdateNoticeMutation,
  useWithdrawNoticeMutation,
} = api.enhanceEndpoints({
  endpoints: {
    getNotice: { keepUnusedDataFor: 0 },
    createNotice: { invalidatesTags: NOTICE_TAGS },
    markAllNoticesRead: { invalidatesTags: NOTICE_TAGS },
    markNoticeRead: { invalidatesTags: NOTICE_TAGS },
    updateNotice: { invalidatesTags: NOTICE_TAGS },
    withdrawNotice: { invalidatesTags: NOTICE_TAGS },
  },
});

export const useNoticePages = createPagedQueryHook('listNotices', { providesTags: NOTICE_TAGS });
