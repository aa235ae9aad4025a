import { api } from '../../shared/api';
import { createPagedQueryHook } from '../../shared/api/pagination';

const providesTags = ['packages'];
const invalidatesTags = ['charges', 'packages'];

export const {
  useCreatePackageMutation,
  useDeletePackageMutation,
  useGetPackageQuery,
  useUpdatePackageMutation,
} = api.enhanceEndpoints({
  endpoints: {
    getPackage: { providesTags },
    createPackage: { invalidatesTags },
    updatePackage: { invalidatesTags },
    deletePackage: { invalidatesTags },
  },
});

export const usePackagePages = createPagedQueryHook('listPackages', { providesTags });

export const useOfficePackagePages = createPagedQueryHook('listOfficePackages', {
  providesTags: ['members', 'packages'],
  keepUnusedDataFor: 60,
});

export const usePackageUsagePages = createPagedQueryHook('listPackageUsages', {
  providesTags: ['packages', 'reservations', 'sessions'],
});
