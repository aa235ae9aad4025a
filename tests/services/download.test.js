// The real HTTP client, download endpoint and file adapter, against mocked Expo modules.
import { File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';
import { createStore } from '../../src/bootstrap/createStore';
import { files } from '../../src/services/files';
import { api } from '../../src/shared/api';
import '../../src/shared/api/download';
import { buildMember } from '../factories/account';
import { createMockServer, createMockServices, refuseWith } from '../support/services';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const member = buildMember();
const SLIP_URL = '/invoices/invoice-1/slip';
const SLIP_BYTES = [0x25, 0x50, 0x44, 0x46, 0x00, 0xff];

const respondWithSlip = () => [
  200,
  Uint8Array.from(SLIP_BYTES).buffer,
  { 'content-type': 'application/pdf' },
];
/** The error body of a download arrives as bytes too. */
const encodeJson = (body) => Uint8Array.from(Buffer.from(JSON.stringify(body))).buffer;
const getDownloadedFile = (name = 'boleto.pdf') => new File(Paths.cache, 'downloads', name);

function respondOnlyToNewToken({ headers }) {
  const isAuthorized = headers.Authorization === 'Bearer new-access';
  return isAuthorized ? respondWithSlip() : [401, encodeJson({ code: 'unauthorized' })];
}

async function shareDownload(response, { refreshResponse, fileName = 'boleto.pdf' } = {}) {
  const server = createMockServer({
    [`GET ${SLIP_URL}`]: response,
    'POST /auth/refresh': refreshResponse,
  });
  const store = await createStore({ ...createMockServices({ server, member }), files });
  const { error } = await store.dispatch(
    api.endpoints.shareDownload.initiate({ url: SLIP_URL, fileName }),
  );
  return { error, store };
}

afterEach(() => {
  files.clearCache();
  Sharing.shareAsync.mockClear();
});

it('writes the downloaded bytes and shares that file', async () => {
  await shareDownload(respondWithSlip);

  expect([...(await getDownloadedFile().bytes())]).toEqual(SLIP_BYTES);
  expect(Sharing.shareAsync).toHaveBeenCalledWith(
    getDownloadedFile().uri,
    expect.objectContaining({ mimeType: 'application/pdf' }),
  );
});

it('shares a CSV file with its media type and no charset', async () => {
  await shareDownload(() => [200, encodeJson(''), { 'content-type': 'text/csv; charset=utf-8' }]);

  expect(Sharing.shareAsync.mock.lastCall[1].mimeType).toBe('text/csv');
});

it('replaces an earlier download of the same name', async () => {
  await shareDownload(() => [200, encodeJson('a longer, older slip')]);

  await shareDownload(respondWithSlip);

  expect([...(await getDownloadedFile().bytes())]).toEqual(SLIP_BYTES);
});

it('keeps a name with path separators inside the download directory', async () => {
  await shareDownload(respondWithSlip, { fileName: '01/2027.pdf' });

  expect(getDownloadedFile('01_2027.pdf').exists).toBe(true);
});

it('refreshes an expired access token and shares the file once', async () => {
  const refreshResponse = { accessToken: 'new-access', refreshToken: 'new-refresh', member };

  await shareDownload(respondOnlyToNewToken, { refreshResponse });

  expect([...(await getDownloadedFile().bytes())]).toEqual(SLIP_BYTES);
  expect(Sharing.shareAsync).toHaveBeenCalledTimes(1);
});

it('ends the session and shares nothing when the refresh token has expired too', async () => {
  const refreshResponse = refuseWith(401);

  const { store } = await shareDownload(respondOnlyToNewToken, { refreshResponse });
  await jest.runOnlyPendingTimersAsync();

  expect(store.getState().session.member).toBeNull();
  expect(Sharing.shareAsync).not.toHaveBeenCalled();
});

it('reports a 404 without writing a file or opening the share sheet', async () => {
  const body = { code: 'slip_unavailable', message: 'Boleto indisponível, fale com a recepção' };

  const { error } = await shareDownload(() => [404, encodeJson(body)]);

  expect(error).toEqual({ ...body, status: 404, isRetryable: false });
  expect(getDownloadedFile().exists).toBe(false);
  expect(Sharing.shareAsync).not.toHaveBeenCalled();
});

it('deletes the downloads when the cache is cleared', async () => {
  await shareDownload(respondWithSlip);

  files.clearCache();

  expect(getDownloadedFile().exists).toBe(false);
});
