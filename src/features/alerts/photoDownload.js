import { api } from '../../shared/api';
import { convertToApiError } from '../../shared/api/apiError';

// String.fromCharCode takes each byte as an argument, and the argument count is limited.
const ENCODING_CHUNK_BYTES = 8192;

function encodeBase64(bytes) {
  const chunks = [];
  for (let offset = 0; offset < bytes.length; offset += ENCODING_CHUNK_BYTES) {
    chunks.push(String.fromCharCode(...bytes.subarray(offset, offset + ENCODING_CHUNK_BYTES)));
  }
  return btoa(chunks.join(''));
}

async function downloadPhoto({ id }, { extra: { httpClient } }) {
  try {
    const { data, headers } = await httpClient.request({
      url: `/alerts/${id}/photo`,
      responseType: 'arraybuffer',
    });
    return { data: `data:${headers['content-type']};base64,${encodeBase64(new Uint8Array(data))}` };
  } catch (error) {
    return { error: convertToApiError(error) };
  }
}

/** Resolves with a data URI. It is a mutation so that the photo stays out of the stored cache. */
export const { useDownloadMailPhotoMutation } = api.injectEndpoints({
  overrideExisting: true,
  endpoints: (build) => ({ downloadMailPhoto: build.mutation({ queryFn: downloadPhoto }) }),
});
