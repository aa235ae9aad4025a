import { api } from '../../shared/api';

export const { useGetProfileQuery, useUpdateProfileMutation } = api.enhanceEndpoints({
  endpoints: {
    getProfile: { providesTags: ['members'] },
    updateProfile: { invalidatesTags: ['members'] },
  },
});
