import { api } from '../../shared/api';
import { createPagedQueryHook } from '../../shared/api/pagination';

const SESSION_TAGS = ['sessions'];
const BILLED_SESSION_TAGS = ['charges', 'packages', 'sessions'];

export const {
  useAcceptSessionMutation,
  useCheckInMemberMutation,
  useCheckOutMemberMutation,
  useConfirmSessionMutation,
  useCorrectSessionMutation,
  useGetCheckInStatusQuery,
  useGetSessionCountsQuery,
  useGetSessionQuery,
  useQuoteSessionCorrectionQuery,
} = api.enhanceEndpoints({
  endpoints: {
    getCheckInStatus: { providesTags: ['office', 'packages', 'sessions'] },
    getSession: { providesTags: SESSION_TAGS, keepUnusedDataFor: 0 },
    getSessionCounts: { providesTags: SESSION_TAGS },
    quoteSessionCorrection: { providesTags: SESSION_TAGS, keepUnusedDataFor: 0 },
    checkInMember: { invalidatesTags: BILLED_SESSION_TAGS },
    checkOutMember: { invalidatesTags: BILLED_SESSION_TAGS },
    confirmSession: { invalidatesTags: SESSION_TAGS },
    acceptSession: { invalidatesTags: SESSION_TAGS },
    correctSession: { invalidatesTags: BILLED_SESSION_TAGS },
  },
});

export const useSessionPages = createPagedQueryHook('listSessions', { providesTags: SESSION_TAGS });

export const useAttendancePages = createPagedQueryHook('listAttendance', {
  providesTags: SESSION_TAGS,
});
