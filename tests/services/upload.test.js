import * as DocumentPicker from 'expo-document-picker';
import { File } from 'expo-file-system';
import { files } from '../../src/services/files';
import { createHttpClient } from '../../src/shared/api/httpClient';
import { sendAsMultipart } from '../../src/shared/api/multipart';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn() }));
// axios reads both globals when it is imported.
jest.mock('axios', () => {
  globalThis.FormData = jest.requireActual('react-native/Libraries/Network/FormData').default;
  globalThis.XMLHttpRequest = jest.fn();
  return jest.requireActual('axios');
});

const SIZE_BYTES = 20 * 1024 * 1024;
const ASSET = { name: 'Procuração.pdf', uri: 'file:///cache/1.pdf', mimeType: 'application/pdf' };

function pickAsset(asset, sizeBytes = SIZE_BYTES) {
  DocumentPicker.getDocumentAsync.mockResolvedValue({ canceled: false, assets: [asset] });
  File.mockImplementation(() => ({ size: sizeBytes }));
  return files.pickDocument({ mimeTypes: ['application/pdf'] });
}

describe('files.pickDocument', () => {
  it('asks for a readable copy of a file of the given types', async () => {
    await pickAsset(ASSET);

    expect(DocumentPicker.getDocumentAsync).toHaveBeenLastCalledWith({
      type: ['application/pdf'],
      copyToCacheDirectory: true,
    });
  });

  it('reads the size from the copy, which is 0 if it is unreadable', async () => {
    const file = await pickAsset({ ...ASSET, size: 1000 }, 0);

    expect(file).toMatchObject({ name: 'Procuração.pdf', sizeBytes: 0 });
  });

  it('gives the form part a type when the picker reports none', async () => {
    const { formPart } = await pickAsset({ name: 'peticao.DOCX', uri: ASSET.uri });

    expect(formPart.type).toBe('application/octet-stream');
  });

  it('returns null when the user cancels', async () => {
    DocumentPicker.getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await files.pickDocument({ mimeTypes: [] })).toBeNull();
  });
});

describe("an upload through axios's XHR adapter and React Native's FormData", () => {
  function createMockXhr() {
    const uploadListeners = {};
    const xhr = {
      onloadend: null,
      upload: {
        addEventListener: (type, listener) => (uploadListeners[type] = listener),
        removeEventListener: jest.fn(),
      },
      addEventListener: jest.fn(),
      removeEventListener: jest.fn(),
      open: jest.fn(),
      send: jest.fn(),
      abort: jest.fn(),
      setRequestHeader: jest.fn(),
      reportProgress: (loaded) =>
        uploadListeners.progress({ loaded, total: SIZE_BYTES, lengthComputable: true }),
      respondWith: (status) => Object.assign(xhr, { status }).onloadend(),
    };
    return xhr;
  }

  async function startUpload() {
    const xhr = createMockXhr();
    globalThis.XMLHttpRequest.mockImplementation(() => xhr);
    const definition = { query: () => ({ url: '/print-jobs', method: 'POST' }) };
    sendAsMultipart({})(definition);
    const { body, ...config } = definition.query({
      file: await pickAsset(ASSET),
      body: { fileName: ASSET.name, color: false, memberId: undefined },
    });
    const client = createHttpClient({ baseURL: 'http://localhost', adapter: 'xhr' });
    const outcome = client.request({ ...config, data: body }).catch((error) => error);
    await jest.advanceTimersByTimeAsync(0);
    return { xhr, outcome };
  }

  it('sends the fields as text and the file by its uri', async () => {
    const { xhr } = await startUpload();

    expect(xhr.send.mock.lastCall[0].getParts()).toMatchObject([
      { fieldName: 'fileName', string: 'Procuração.pdf' },
      { fieldName: 'color', string: 'false' },
      { fieldName: 'file', uri: ASSET.uri, type: 'application/pdf' },
    ]);
  });

  it('leaves Content-Type, with its boundary, to the native networking layer', async () => {
    const { xhr } = await startUpload();

    const headers = Object.fromEntries(xhr.setRequestHeader.mock.calls);
    expect(headers).not.toHaveProperty('Content-Type');
  });

  it('completes a 20 MB upload that takes five minutes', async () => {
    const { xhr, outcome } = await startUpload();

    for (let step = 1; step <= 20; step += 1) {
      await jest.advanceTimersByTimeAsync(15_000);
      xhr.reportProgress((SIZE_BYTES * step) / 20);
    }
    xhr.respondWith(201);

    expect(xhr.timeout).toBe(0);
    expect(await outcome).toMatchObject({ status: 201 });
  });

  it('aborts an upload that moves no byte for 30 seconds', async () => {
    const { xhr, outcome } = await startUpload();

    await jest.advanceTimersByTimeAsync(30_000);

    expect(xhr.abort).toHaveBeenCalled();
    expect(await outcome).toMatchObject({ code: 'ERR_CANCELED' });
  });
});
