import { api } from '../../shared/api';
import { createPagedQueryHook } from '../../shared/api/pagination';

const providesTags = ['members', 'sessions'];

export const { useGetMemberQuery, useListMembersQuery } = api.enhanceEndpoints({
  endpoints: { getMember: { providesTags }, listMembers: { providesTags, keepUnusedDataFor: 60 } },
});

export const useMemberPages = createPagedQueryHook('listMembers', {
  providesTags,
  keepUnusedDataFor: 60,
});
