import { api } from '../../shared/api';

export const { useGetStatementQuery } = api.enhanceEndpoints({
  endpoints: { getStatement: { providesTags: ['charges'] } },
});
