import { api } from '../../shared/api';
import { sendAsMultipart } from '../../shared/api/multipart';
import { createPagedQueryHook } from '../../shared/api/pagination';

const TAGS = ['members'];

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
    getCompany: { providesTags: TAGS },
    listCompanies: { providesTags: TAGS, keepUnusedDataFor: 60 },
    createCompany: { invalidatesTags: TAGS },
    updateCompany: { invalidatesTags: TAGS },
    deleteCompany: { invalidatesTags: TAGS },
    inviteMember: { invalidatesTags: TAGS },
    updateMember: { invalidatesTags: TAGS },
    resendInvitation: { invalidatesTags: TAGS },
    importMembers: sendAsMultipart({ invalidatesTags: TAGS }),
  },
});

export const useCompanyPages = createPagedQueryHook('listCompanies', { providesTags: TAGS });
