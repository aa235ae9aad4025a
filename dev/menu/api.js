import { api } from '../../src/shared/api';

export const { useGetDevStateQuery, useListDevEmailsQuery, useSendDevRequestMutation } =
  api.injectEndpoints({
    overrideExisting: true,
    endpoints: (build) => ({
      getDevState: build.query({ query: () => ({ url: '/dev/state' }) }),
      listDevEmails: build.query({ query: () => ({ url: '/dev/emails' }) }),
      sendDevRequest: build.mutation({ query: (request) => request }),
    }),
  });
