import { createApiClient, unwrapResponse } from './client';
import { NetworkError } from './errors';
import { AbortError } from '../lib/abort';
import { waitForDelay } from '../lib/delay';

const PART_UPLOAD = { method: 'PUT', path: '/uploads/1/parts/1', fileUri: 'file:///1.part' };

function createTestClient(httpClient) {
  const session = { token: 'first-token' };
  const onUnauthorized = jest.fn();
  const api = createApiClient({
    baseUrl: 'https://api.example.test/',
    httpClient,
    getToken: () => session.token,
    onUnauthorized,
  });
  return { api, session, onUnauthorized };
}

const createErrorResponse = (status, code) => Response.json({ code, message: code }, { status });
const waitForever = () => new Promise(() => {});

afterEach(() => jest.useRealTimers());

describe('requests', () => {
  it('returns the JSON body', async () => {
    const { api } = createTestClient({ fetch: async () => Response.json({ usedBytes: 5 }) });

    expect(await unwrapResponse(api.GET('/plan'))).toEqual({ usedBytes: 5 });
  });

  it('sends the current token to the base URL', async () => {
    const fetch = jest.fn(async () => Response.json({}));
    const { api, session } = createTestClient({ fetch });
    session.token = 'second-token';

    await api.GET('/plan');

    const [request] = fetch.mock.calls[0];
    expect(request.url).toBe('https://api.example.test/plan');
    expect(request.headers.get('Authorization')).toBe('Bearer second-token');
  });

  it('authorizes a remote source', () => {
    const { api } = createTestClient({});

    expect(api.getRemoteSource('/files/1/content')).toEqual({
      uri: 'https://api.example.test/files/1/content',
      headers: { Authorization: 'Bearer first-token' },
    });
  });
});

describe('errors', () => {
  it("rejects with the server's status and code", async () => {
    const { api } = createTestClient({ fetch: async () => createErrorResponse(404, 'not_found') });

    await expect(api.GET('/plan')).rejects.toMatchObject({ status: 404, code: 'not_found' });
  });

  it('rejects a download that gets an error status', async () => {
    const { api } = createTestClient({
      downloadFile: async () => ({ status: 404, body: '{"code":"not_found"}' }),
    });

    const download = api.downloadFile({ path: '/files/1/content', destinationUri: 'file:///1' });

    await expect(download).rejects.toMatchObject({ code: 'not_found' });
  });

  it.each(['<h1>Error</h1>', '', 'null'])(
    'gives the error body %j the code unknown',
    async (body) => {
      const { api } = createTestClient({ fetch: async () => new Response(body, { status: 500 }) });

      await expect(api.GET('/plan')).rejects.toMatchObject({ status: 500, code: 'unknown' });
    },
  );

  it("treats a reverse proxy's 502 page as a network error", async () => {
    const { api } = createTestClient({
      fetch: async () => new Response('Bad Gateway', { status: 502 }),
    });

    await expect(api.GET('/plan')).rejects.toThrow(NetworkError);
  });

  it('treats a connection lost in mid-body as a network error', async () => {
    const body = new ReadableStream({ pull: (stream) => stream.error(new Error('ECONNRESET')) });
    const { api } = createTestClient({ fetch: async () => new Response(body) });

    await expect(api.GET('/plan')).rejects.toThrow(NetworkError);
  });

  it('reports an abort as an abort, not a network error', async () => {
    const { api } = createTestClient({ fetch: waitForever });
    const controller = new AbortController();
    const response = api.GET('/plan', { signal: controller.signal });

    controller.abort();

    await expect(response).rejects.toThrow(AbortError);
  });
});

describe('timeouts', () => {
  beforeEach(() => jest.useFakeTimers());

  it('times out a call after 30 seconds', async () => {
    const { api } = createTestClient({ fetch: waitForever });
    const response = api.GET('/plan');

    jest.advanceTimersByTime(30_000);

    await expect(response).rejects.toThrow(NetworkError);
  });

  it('times out a transfer after 30 seconds without progress', async () => {
    const { api } = createTestClient({ uploadFile: waitForever });
    const upload = api.uploadFile(PART_UPLOAD);

    jest.advanceTimersByTime(30_000);

    await expect(upload).rejects.toThrow(NetworkError);
  });

  it('lets a slow transfer finish while it makes progress', async () => {
    const { api } = createTestClient({
      async uploadFile({ onProgress }) {
        await waitForDelay(29_000);
        onProgress(1);
        await waitForDelay(29_000);
        return { status: 200, body: 'done' };
      },
    });
    const upload = api.uploadFile(PART_UPLOAD);

    await jest.runAllTimersAsync();

    await expect(upload).resolves.toBe('done');
  });
});

describe('401 responses', () => {
  const httpClient = { fetch: async () => createErrorResponse(401, 'unauthorized') };

  it('reports that the current token was rejected', async () => {
    const { api, onUnauthorized } = createTestClient(httpClient);

    await Promise.allSettled([api.GET('/plan')]);

    expect(onUnauthorized).toHaveBeenCalledTimes(1);
  });

  it('ignores the rejection of a token that was replaced meanwhile', async () => {
    const { api, session, onUnauthorized } = createTestClient(httpClient);
    const response = api.GET('/plan');

    session.token = 'second-token';
    await Promise.allSettled([response]);

    expect(onUnauthorized).not.toHaveBeenCalled();
  });

  it('ignores a 401 while signed out', async () => {
    const { api, session, onUnauthorized } = createTestClient(httpClient);
    session.token = null;

    await Promise.allSettled([api.GET('/plan')]);

    expect(onUnauthorized).not.toHaveBeenCalled();
  });
});
