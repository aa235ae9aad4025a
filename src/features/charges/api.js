import { api } from '../../shared/api';

export const { useCreateChargeMutation } = api.enhanceEndpoints({
  endpoints: { createCharge: { invalidatesTags: ['charges'] } },
});
