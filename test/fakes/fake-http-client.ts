import { type ByteSource, concatenateSources, createByteSource, readSource } from './byte-source';
import type { FakeFileSystem } from './fake-file-system';
import type { FakeNetworkMonitor } from './fake-network-monitor';
import { createAbortError, createNetworkError } from './platform-errors';
import type {
  FileDownloadRequest,
  FileUploadRequest,
  HttpClient,
  TransferResponse,
} from '../../src/interfaces/http-client';
import type { Unsubscribe } from '../../src/interfaces/subscription';

export type FetchFunction = (request: Request) => Promise<Response>;

/** Returns a response in place of the server's. `forward` sends the request to the server. */
export type RequestHandler = (request: Request, forward: FetchFunction) => Promise<Response>;

interface Interceptor {
  pattern: RegExp;
  handler: RequestHandler;
  remainingCount: number;
}

const MULTIPART_BOUNDARY = 'fake-http-client-7d1f4c0b9e';

/** Sends requests through `fetchFunction` while the fake network is online. */
export class FakeHttpClient implements HttpClient {
  /** The method and path of every request sent, such as `PUT /uploads/42/parts/3`. */
  requestLines: string[] = [];
  private readonly interceptors = new Set<Interceptor>();

  constructor(
    private readonly fetchFunction: FetchFunction,
    private readonly fileSystem: FakeFileSystem,
    private readonly networkMonitor: FakeNetworkMonitor,
  ) {}

  countRequests(pattern: RegExp): number {
    return this.requestLines.filter((requestLine) => pattern.test(requestLine)).length;
  }

  /** Passes the next `count` requests whose request line matches `pattern` to `handler`. */
  interceptRequests(pattern: RegExp, handler: RequestHandler, count = Infinity): Unsubscribe {
    const interceptor = { pattern, handler, remainingCount: count };
    this.interceptors.add(interceptor);
    return () => this.interceptors.delete(interceptor);
  }

  removeInterceptors(): void {
    this.interceptors.clear();
  }

  async fetch(request: Request): Promise<Response> {
    if (request.signal.aborted) throw createAbortError();
    if (this.networkMonitor.isOffline) throw createNetworkError();
    return new Promise((resolve, reject) => {
      request.signal.addEventListener('abort', () => reject(createAbortError()));
      const unsubscribe = this.networkMonitor.addChangeListener((connectionType) => {
        if (connectionType === 'offline') reject(createNetworkError());
      });
      this.dispatchRequest(request).then(resolve, reject).finally(unsubscribe);
    });
  }

  async uploadFile(request: FileUploadRequest): Promise<TransferResponse> {
    const { url, method, signal, multipart } = request;
    const content = this.fileSystem.getContent(request.fileUri);
    const headers = new Headers(request.headers);
    if (multipart) {
      headers.set('Content-Type', `multipart/form-data; boundary=${MULTIPART_BOUNDARY}`);
    }
    const bytes = await readSource(multipart ? encodeMultipart(content, multipart) : content);
    const body = new Blob([bytes]);
    const response = await this.fetch(new Request(url, { method, headers, body, signal }));
    request.onProgress(content.sizeBytes);
    return { status: response.status, body: await response.text() };
  }

  async downloadFile(request: FileDownloadRequest): Promise<TransferResponse> {
    const { url, headers, signal } = request;
    // Chromium's cache would cut a Range request down to the size of the file's previous version.
    const response = await this.fetch(new Request(url, { headers, signal, cache: 'no-store' }));
    if (!response.ok) return { status: response.status, body: await response.text() };
    const content = createByteSource(new Uint8Array(await response.arrayBuffer()));
    this.fileSystem.writeFile(request.destinationUri, content);
    request.onProgress(content.sizeBytes);
    return { status: response.status, body: '' };
  }

  private async dispatchRequest(request: Request): Promise<Response> {
    const requestLine = `${request.method} ${new URL(request.url).pathname}`;
    this.requestLines.push(requestLine);
    const interceptor = [...this.interceptors].find(
      ({ pattern, remainingCount }) => remainingCount > 0 && pattern.test(requestLine),
    );
    const forward = this.fetchFunction;
    if (!interceptor) return forward(request);
    interceptor.remainingCount -= 1;
    return interceptor.handler(request, forward);
  }
}

function encodeMultipart(
  content: ByteSource,
  { fields, fileFieldName }: NonNullable<FileUploadRequest['multipart']>,
): ByteSource {
  const partHeader = `--${MULTIPART_BOUNDARY}\r\nContent-Disposition: form-data`;
  return concatenateSources([
    ...Object.entries(fields).map(([name, value]) =>
      createByteSource(`${partHeader}; name="${name}"\r\n\r\n${value}\r\n`),
    ),
    createByteSource(`${partHeader}; name="${fileFieldName}"; filename="upload"\r\n\r\n`),
    content,
    createByteSource(`\r\n--${MULTIPART_BOUNDARY}--\r\n`),
  ]);
}
