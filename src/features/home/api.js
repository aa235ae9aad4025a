import { api } from '../../shared/api';

export const { useGetHomeQuery } = api.enhanceEndpoints({
  endpoints: {
    getHome: {
      providesTags: [
        'alerts',
        'invoices',
        'orders',
        'packages',
        'printJobs',
        'reservations',
        'sessions',
      ],
    },
  },
});
