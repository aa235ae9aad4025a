import { api } from '../../shared/api';
import { sendAsMultipart } from '../../shared/api/multipart';
import { createPagedQueryHook } from '../../shared/api/pagination';

const PAGE_SIZE = 20;

const BILLING_TAGS = ['charges', 'invoices'];

export const {
  useAttachSlipMutation,
  useCreateBillingRunMutation,
  useCreateInvoiceMutation,
  useGetInvoiceQuery,
  usePreviewInvoiceQuery,
  useRecordPaymentMutation,
  useReversePaymentMutation,
  useUpdateInvoiceMutation,
  useVoidInvoiceMutation,
} = api.enhanceEndpoints({
  endpoints: {
    getInvoice: { providesTags: ['invoices', 'office'] },
    previewInvoice: { providesTags: BILLING_TAGS, keepUnusedDataFor: 0 },
    attachSlip: sendAsMultipart({ invalidatesTags: ['invoices'] }),
    createBillingRun: { invalidatesTags: BILLING_TAGS },
    createInvoice: { invalidatesTags: BILLING_TAGS },
    recordPayment: { invalidatesTags: ['invoices'] },
    reversePayment: { invalidatesTags: ['invoices'] },
    updateInvoice: { invalidatesTags: BILLING_TAGS },
    voidInvoice: { invalidatesTags: BILLING_TAGS },
  },
});

const useListInvoicesPages = createPagedQueryHook('listInvoices', { providesTags: ['invoices'] });

export function useInvoicePages(args, options) {
  return useListInvoicesPages({ ...args, includeLines: false, limit: PAGE_SIZE }, options);
}

export const useBillingPreviewPages = createPagedQueryHook('previewBillingRun', {
  providesTags: [...BILLING_TAGS, 'printJobs', 'sessions'],
});
