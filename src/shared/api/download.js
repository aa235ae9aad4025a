import { api } from '.';
import { convertToApiError } from './apiError';

async function downloadAndShare({ url, params, fileName }, { extra: { httpClient, services } }) {
  try {
    const response = await httpClient.request({ url, params, responseType: 'arraybuffer' });
    const [mimeType] = response.headers['content-type'].split(';');
    await services.files.shareFile({ bytes: new Uint8Array(response.data), fileName, mimeType });
    return { data: null };
  } catch (error) {
    return { error: convertToApiError(error) };
  }
}

/** Takes `{ url, params, fileName }`: downloads an authorized file and opens the share sheet. */
export const { useShareDownloadMutation } = api.injectEndpoints({
  overrideExisting: true,
  endpoints: (build) => ({ shareDownload: build.mutation({ queryFn: downloadAndShare }) }),
});
