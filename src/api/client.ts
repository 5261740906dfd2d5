import createClient, { type Client } from 'openapi-fetch';

import { createResponseError, isSessionError, NetworkError } from './errors';
import type { paths } from './schema';
import { TextResponse } from './text-response';
import type { FileUploadRequest, HttpClient, TransferResponse } from '../interfaces/http-client';
import { AbortError } from '../lib/abort';
import { runWithStallTimeout } from '../lib/stall-timeout';

interface ApiClientOptions {
  baseUrl: string;
  httpClient: HttpClient;
  getToken: () => string | null;
  /** Called when the server rejects the current token. */
  onUnauthorized: (error: Error) => void;
}

interface TransferOptions {
  /** Relative to the base URL, with its parameters filled in. */
  path: `/${string}`;
  headers?: Record<string, string>;
  signal?: AbortSignal;
  onProgress?: (transferredBytes: number) => void;
}

type UploadOptions = TransferOptions & Pick<FileUploadRequest, 'method' | 'fileUri' | 'multipart'>;
type RequestContext = Pick<FileUploadRequest, 'headers' | 'signal' | 'onProgress'>;

/**
 * Every call rejects with `ApiError` on an error status, with `NetworkError` on a connection failure
 * or after 30 s without progress, and with `AbortError` when its signal aborts.
 */
export interface ApiClient extends Pick<
  Client<paths>,
  'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'
> {
  /** Streams a local file as the request body, and returns the response body. */
  uploadFile(options: UploadOptions): Promise<string>;
  /** After a rejection, the destination may hold a partial body. */
  downloadFile(options: TransferOptions & { destinationUri: string }): Promise<void>;
  /** A source for components that make their own requests, such as images and video players. */
  getRemoteSource(path: `/${string}`): { uri: string; headers: Record<string, string> };
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  const { httpClient, getToken, onUnauthorized } = options;
  const baseUrl = options.baseUrl.replace(/\/+$/, '');

  async function sendRequest(
    { headers, signal, onProgress }: Omit<TransferOptions, 'path'>,
    transport: (context: RequestContext) => Promise<TransferResponse>,
  ): Promise<TransferResponse> {
    const token = getToken();
    const response = await runWithStallTimeout(
      (timeout) =>
        transport({
          headers: { ...headers, ...createAuthorizationHeaders(token) },
          signal: timeout.signal,
          onProgress: (transferredBytes) => {
            timeout.onProgress();
            onProgress?.(transferredBytes);
          },
        }),
      { signal },
    ).catch((cause: unknown) => {
      throw cause instanceof AbortError ? cause : new NetworkError('No response', { cause });
    });

    if (response.status < 300) return response;

    const error = createResponseError(response.status, response.body);
    // A late 401 for an earlier token must not end the session that replaced it.
    if (isSessionError(error) && token !== null && token === getToken()) onUnauthorized(error);
    throw error;
  }

  /** Reads the body here, so that the timeout also covers a connection that stalls mid-response. */
  async function fetchBufferedResponse(request: Request): Promise<Response> {
    const { status, body } = await sendRequest({ signal: request.signal }, async (context) => {
      for (const [name, value] of Object.entries(context.headers)) request.headers.set(name, value);
      const response = await httpClient.fetch(new Request(request, { signal: context.signal }));
      return { status: response.status, body: await response.text() };
    });
    return new TextResponse(body, status);
  }

  return {
    ...createClient<paths>({ baseUrl, fetch: fetchBufferedResponse }),

    async uploadFile({ path, method, fileUri, multipart, ...transferOptions }) {
      const response = await sendRequest(transferOptions, (context) =>
        httpClient.uploadFile({ ...context, url: baseUrl + path, method, fileUri, multipart }),
      );
      return response.body;
    },

    async downloadFile({ path, destinationUri, ...transferOptions }) {
      await sendRequest(transferOptions, (context) =>
        httpClient.downloadFile({ ...context, url: baseUrl + path, destinationUri }),
      );
    },

    getRemoteSource(path) {
      return { uri: baseUrl + path, headers: createAuthorizationHeaders(getToken()) };
    },
  };
}

function createAuthorizationHeaders(token: string | null): Record<string, string> {
  return token === null ? {} : { Authorization: `Bearer ${token}` };
}

/** Returns the JSON body of a call: `await unwrapResponse(api.GET('/plan'))`. */
export async function unwrapResponse<Body>(
  pendingResponse: Promise<{ data?: Body; response: Response }>,
): Promise<Body> {
  const { data, response } = await pendingResponse;
  if (data === undefined) throw new Error(`Expected a JSON body with HTTP ${response.status}`);
  return data;
}
