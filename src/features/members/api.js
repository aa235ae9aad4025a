import { api } from '../../shared/api';
import { createPagedQueryHook } from '../../shared/api/pagination';

const DIRECTORY_TAGS = ['members', 'sessions'];

export const { useGetMemberQuery, useListMembersQuery } = api.enhanceEndpoints({
  endpoints: {
    getMember: { providesTags: DIRECTORY_TAGS },
    listMembers: { providesTags: DIRECTORY_TAGS, keepUnusedDataFor: 60 },
  },
});

export const useMemberPages = createPagedQueryHook('listMembers', {
  providesTags: DIRECTORY_TAGS,
});
