import { api } from '../../shared/api';
import { sendAsMultipart } from '../../shared/api/multipart';
import { createPagedQueryHook } from '../../shared/api/pagination';

export const { useCreatePrintJobMutation, useUpdatePrintJobMutation } = api.enhanceEndpoints({
  endpoints: {
    // `office` reloads the page prices after a refusal for a changed price.
    createPrintJob: sendAsMultipart({ invalidatesTags: ['office', 'printJobs'] }),
    updatePrintJob: { invalidatesTags: ['charges', 'printJobs'] },
  },
});

export const usePrintJobPages = createPagedQueryHook('listPrintJobs', {
  providesTags: ['printJobs'],
});
