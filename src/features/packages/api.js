import { api } from '../../shared/api';
import { createPagedQueryHook } from '../../shared/api/pagination';

const PACKAGE_TAGS = ['packages'];
const WRITE_TAGS = ['charges', 'packages'];

export const {
  useCreatePackageMutation,
  useDeletePackageMutation,
  useGetPackageQuery,
  useUpdatePackageMutation,
} = api.enhanceEndpoints({
  endpoints: {
    getPackage: { providesTags: PACKAGE_TAGS },
    createPackage: { invalidatesTags: WRITE_TAGS },
    updatePackage: { invalidatesTags: WRITE_TAGS },
    deletePackage: { invalidatesTags: WRITE_TAGS },
  },
});

export const usePackagePages = createPagedQueryHook('listPackages', { providesTags: PACKAGE_TAGS });

export const useOfficePackagePages = createPagedQueryHook('listOfficePackages', {
  providesTags: ['members', 'packages'],
});

export const usePackageUsagePages = createPagedQueryHook('listPackageUsages', {
  providesTags: ['packages', 'reservations', 'sessions'],
});
