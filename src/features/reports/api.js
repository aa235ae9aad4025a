import { api } from '../../shared/api';
import { createPagedQueryHook } from '../../shared/api/pagination';

// Neither follows 'charges': in a busy office every coffee would recompute the sums.
export const { useGetOverviewQuery, useGetReportQuery } = api.enhanceEndpoints({
  endpoints: { getOverview: { providesTags: ['invoices', 'items', 'members', 'rooms'] } },
});

export const useAuditEntryPages = createPagedQueryHook('listAuditEntries');
