import { create as createAxios } from 'axios';
import { i18n } from '../i18n';

const REQUEST_TIMEOUT_MS = 10_000;
const TRANSFER_IDLE_TIMEOUT_MS = 30_000;

/** A file transfer has no total timeout. It is aborted once no byte has moved for a while. */
async function sendFileTransfer(client, config) {
  const controller = new AbortController();
  let timeoutId;
  const restartIdleTimeout = () => {
    clearTimeout(timeoutId);
    timeoutId = setTimeout(() => controller.abort(), TRANSFER_IDLE_TIMEOUT_MS);
  };
  restartIdleTimeout();
  try {
    return await client.request({
      ...config,
      timeout: 0,
      signal: controller.signal,
      onDownloadProgress: restartIdleTimeout,
      onUploadProgress(event) {
        restartIdleTimeout();
        config.onUploadProgress?.(event);
      },
    });
  } finally {
    clearTimeout(timeoutId);
  }
}

/** Creates the API client, which owns the tokens and refreshes them after a 401. */
export function createHttpClient({ baseURL, adapter, tokenStorage, onSessionExpired }) {
  const defaults = { baseURL, adapter, timeout: REQUEST_TIMEOUT_MS };
  const client = createAxios(defaults);
  const refreshClient = createAxios(defaults);
  let tokens = null;
  let pendingRefresh = null;

  async function saveTokens({ accessToken, refreshToken, member }) {
    tokens = { accessToken, refreshToken, memberId: member.id };
    await tokenStorage.save(tokens);
  }

  async function requestNewTokens() {
    const expiredTokens = tokens;
    try {
      const { data } = await refreshClient.post('/auth/refresh', {
        refreshToken: expiredTokens.refreshToken,
      });
      if (tokens === expiredTokens) await saveTokens(data);
    } catch (error) {
      if (error.response?.status === 401 && tokens === expiredTokens) onSessionExpired();
      throw error;
    } finally {
      pendingRefresh = null;
    }
  }

  /** Replaces `rejectedAccessToken`. Concurrent callers share one request. */
  async function refreshAccessToken(rejectedAccessToken) {
    if (tokens?.accessToken !== rejectedAccessToken) return;
    pendingRefresh ??= requestNewTokens();
    await pendingRefresh;
  }

  client.interceptors.request.use((config) => {
    config.headers['Accept-Language'] = i18n.language;
    // The phone's HTTP cache would otherwise keep a member's responses on disk after sign-out.
    config.headers['Cache-Control'] = 'no-store';
    if (tokens) config.headers.Authorization = `Bearer ${tokens.accessToken}`;
    return { ...config, sentTokens: tokens };
  });

  client.interceptors.response.use(undefined, async (error) => {
    const { config, response } = error;
    if (response?.status !== 401 || !config.sentTokens || config.isRepeat) throw error;
    await refreshAccessToken(config.sentTokens.accessToken);
    // Another member may have signed in while the request was in flight.
    if (tokens?.memberId !== config.sentTokens.memberId) throw error;
    return client.request({ ...config, isRepeat: true });
  });

  return {
    request(config) {
      const isTransfer = config.data instanceof FormData || config.responseType === 'arraybuffer';
      return isTransfer ? sendFileTransfer(client, config) : client.request(config);
    },
    getAccessToken: () => tokens?.accessToken ?? null,
    refreshAccessToken,
    saveTokens,
    async loadTokens() {
      tokens = await tokenStorage.load();
      return tokens;
    },
    async clearTokens() {
      tokens = null;
      await tokenStorage.clear();
    },
  };
}
