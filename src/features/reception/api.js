import { api } from '../../shared/api';
import { sendAsMultipart } from '../../shared/api/multipart';
import { createPagedQueryHook } from '../../shared/api/pagination';

const providesTags = ['alerts'];

export const {
  useCollectMailMutation,
  useCreateAlertMutation,
  useCreateMailWithPhotoMutation,
  useWithdrawAlertMutation,
} = api.enhanceEndpoints({
  endpoints: {
    collectMail: { invalidatesTags: ['alerts'] },
    createAlert: { invalidatesTags: ['alerts'] },
    createMailWithPhoto: sendAsMultipart({ invalidatesTags: ['alerts'] }),
    withdrawAlert: { invalidatesTags: ['alerts', 'messages'] },
  },
});

export const useTodayEntryPages = createPagedQueryHook('listTodayEntries', { providesTags });
export const useWaitingMailPages = createPagedQueryHook('listWaitingMail', { providesTags });
