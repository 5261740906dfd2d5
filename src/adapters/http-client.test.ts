import { File, UploadType } from 'expo-file-system';

import { createHttpClient } from './http-client';
import { AbortError } from '../lib/abort';

jest.mock('expo-file-system', () => ({
  File: class {
    parentDirectory = { create: jest.fn() };
  },
  UploadType: { BINARY_CONTENT: 0, MULTIPART: 1 },
}));

const httpClient = createHttpClient();

function createRequest(overrides = {}) {
  return {
    url: 'https://api.test/files/1',
    method: 'POST',
    headers: { Authorization: 'Bearer token' },
    fileUri: 'file:///cache/source',
    destinationUri: 'file:///cache/destination',
    signal: new AbortController().signal,
    onProgress: jest.fn(),
    ...overrides,
  };
}

function stubDownload(downloadAsync) {
  File.createDownloadTask = () => ({ downloadAsync });
}

function getUploadOptions() {
  const [, options] = File.prototype.upload.mock.lastCall;
  return options;
}

beforeEach(() => {
  globalThis.fetch = jest.fn();
  File.prototype.upload = jest.fn(async () => ({ status: 204, body: '', headers: {} }));
});

describe('uploadFile', () => {
  it('uses the foreground session', async () => {
    await httpClient.uploadFile(createRequest());

    expect(getUploadOptions().sessionType).toBe('foreground');
  });

  it('sends the raw file by default', async () => {
    await httpClient.uploadFile(createRequest());

    expect(getUploadOptions().uploadType).toBe(UploadType.BINARY_CONTENT);
  });

  it('sends a form when multipart is set', async () => {
    const multipart = { fileFieldName: 'file', fields: { metadata: '{}' } };

    await httpClient.uploadFile(createRequest({ multipart }));

    expect(getUploadOptions()).toMatchObject({
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      parameters: { metadata: '{}' },
    });
  });
});

describe('downloadFile', () => {
  it('resolves with an empty body on success', async () => {
    stubDownload(async () => new File());

    expect(await httpClient.downloadFile(createRequest())).toEqual({ status: 200, body: '' });
  });

  it('resolves with the status and body of an error response', async () => {
    stubDownload(() => Promise.reject(new Error('Unable to download')));
    fetch.mockResolvedValue(new Response('{"code":"not_found"}', { status: 404 }));

    const response = await httpClient.downloadFile(createRequest());

    expect(response).toEqual({ status: 404, body: '{"code":"not_found"}' });
  });

  it('rejects when the transfer fails although the server serves the file', async () => {
    stubDownload(() => Promise.reject(new Error('Connection reset')));
    fetch.mockResolvedValue(new Response('x', { status: 206 }));

    await expect(httpClient.downloadFile(createRequest())).rejects.toThrow('Connection reset');
  });

  it('rejects on abort even if the native task never settles', async () => {
    stubDownload(() => new Promise(() => {}));
    const controller = new AbortController();
    const response = httpClient.downloadFile(createRequest({ signal: controller.signal }));

    controller.abort();

    await expect(response).rejects.toThrow(AbortError);
  });
});
