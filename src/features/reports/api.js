import { api } from '../../shared/api';
import { createPagedQueryHook } from '../../shared/api/pagination';

// Neither provides the tag 'charges', because each new charge would then recompute the sums.
export const { useGetOverviewQuery, useGetReportQuery } = api.enhanceEndpoints({
  endpoints: { getOverview: { providesTags: ['invoices', 'items', 'members', 'rooms'] } },
});

export const useAuditEntryPages = createPagedQueryHook('listAuditEntries');
