import { api } from '../../shared/api';
import { sendAsMultipart } from '../../shared/api/multipart';
import { createPagedQueryHook } from '../../shared/api/pagination';

const ALERT_TAGS = ['alerts'];

export const {
  useCollectMailMutation,
  useCreateAlertMutation,
  useCreateMailWithPhotoMutation,
  useWithdrawAlertMutation,
} = api.enhanceEndpoints({
  endpoints: {
    collectMail: { invalidatesTags: ALERT_TAGS },
    createAlert: { invalidatesTags: ALERT_TAGS },
    createMailWithPhoto: sendAsMultipart({ invalidatesTags: ALERT_TAGS }),
    withdrawAlert: { invalidatesTags: ['alerts', 'messages'] },
  },
});

export const useTodayEntryPages = createPagedQueryHook('listTodayEntries', {
  providesTags: ALERT_TAGS,
});
export const useWaitingMailPages = createPagedQueryHook('listWaitingMail', {
  providesTags: ALERT_TAGS,
});
