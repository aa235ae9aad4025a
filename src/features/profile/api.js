import { api } from '../../shared/api';

export const { useChangePasswordMutation, useGetProfileQuery, useUpdateProfileMutation } =
  api.enhanceEndpoints({
    endpoints: {
      getProfile: { providesTags: ['members'] },
      updateProfile: { invalidatesTags: ['members'] },
    },
  });
