import { api } from '../../shared/api';
import { sendAsMultipart } from '../../shared/api/multipart';
import { createPagedQueryHook } from '../../shared/api/pagination';

const MEMBER_TAGS = ['members'];

export const {
  useCreateCompanyMutation,
  useDeleteCompanyMutation,
  useGetCompanyQuery,
  useImportMembersMutation,
  useInviteMemberMutation,
  useListCompaniesQuery,
  useResendInvitationMutation,
  useUpdateCompanyMutation,
  useUpdateMemberMutation,
} = api.enhanceEndpoints({
  endpoints: {
    getCompany: { providesTags: MEMBER_TAGS },
    listCompanies: { providesTags: MEMBER_TAGS, keepUnusedDataFor: 60 },
    createCompany: { invalidatesTags: MEMBER_TAGS },
    updateCompany: { invalidatesTags: MEMBER_TAGS },
    deleteCompany: { invalidatesTags: MEMBER_TAGS },
    inviteMember: { invalidatesTags: MEMBER_TAGS },
    updateMember: { invalidatesTags: MEMBER_TAGS },
    resendInvitation: { invalidatesTags: MEMBER_TAGS },
    importMembers: sendAsMultipart({ invalidatesTags: MEMBER_TAGS }),
  },
});

export const useCompanyPages = createPagedQueryHook('listCompanies', { providesTags: MEMBER_TAGS });
