import { api } from '../../shared/api';

export const {
  useCreateWaitlistEntryMutation,
  useDeleteWaitlistEntryMutation,
  useListWaitlistEntriesQuery,
} = api.enhanceEndpoints({
  endpoints: {
    // A member's entries are limited to fewer than one page.
    listWaitlistEntries: { providesTags: ['availability', 'waitlist'] },
    // A refusal can mean that the slot is free again, so the timeline is refetched too.
    createWaitlistEntry: { invalidatesTags: ['availability', 'waitlist'] },
    deleteWaitlistEntry: { invalidatesTags: ['waitlist'] },
  },
});
