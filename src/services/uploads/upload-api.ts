import { type ApiClient, unwrapResponse } from '../../api/client';
import { retryRequest } from '../../api/retry';
import type { Schemas } from '../../api/types';
import { waitForDelay } from '../../lib/delay';
import { type Priority, Semaphore } from '../../lib/semaphore';

export const MAX_CONCURRENT_TRANSFERS = 4;
const COMPLETION_POLL_INTERVAL_MS = 100;

export interface Transfer {
  fileUri: string;
  priority?: Priority;
  signal: AbortSignal;
  onProgress: (transferredBytes: number) => void;
}

type FileRequest = Parameters<ApiClient['uploadFile']>[0] & Transfer;

export function describePartRequest(
  uploadId: string,
  partNumber: number,
): { path: `/${string}`; headers: Record<string, string> } {
  return {
    path: `/uploads/${uploadId}/parts/${partNumber}`,
    headers: { 'Content-Type': 'application/octet-stream' },
  };
}

/** The server's upload routes. All are idempotent, so each call retries after a transient error. */
export class UploadApi {
  private readonly connections = new Semaphore(MAX_CONCURRENT_TRANSFERS);

  constructor(
    private readonly api: ApiClient,
    private readonly retryDelaysMs?: readonly number[],
  ) {}

  createUpload(
    body: Schemas['UploadRequest'],
    signal: AbortSignal,
  ): Promise<Schemas['CreateUploadResponse']> {
    return unwrapResponse(
      this.sendRequest(() => this.api.POST('/uploads', { body, signal }), signal),
    );
  }

  async getReceivedPartNumbers(uploadId: string, signal: AbortSignal): Promise<Set<number>> {
    const options = { params: { path: { id: uploadId } }, signal };
    const upload = await unwrapResponse(
      this.sendRequest(() => this.api.GET('/uploads/{id}', options), signal),
    );
    return new Set(upload.receivedPartNumbers);
  }

  async sendPart(uploadId: string, partNumber: number, transfer: Transfer): Promise<void> {
    await this.sendFile({
      ...transfer,
      method: 'PUT',
      ...describePartRequest(uploadId, partNumber),
    });
  }

  /** The server answers 202, with no body, until it has hashed the stored bytes. */
  async completeUpload(
    uploadId: string,
    signal: AbortSignal,
  ): Promise<Schemas['UploadResultResponse']> {
    const options = { params: { path: { id: uploadId } }, signal };
    while (true) {
      const { data } = await this.sendRequest(
        () => this.api.POST('/uploads/{id}/complete', options),
        signal,
      );
      if (data) return data;
      await waitForDelay(COMPLETION_POLL_INTERVAL_MS, signal);
    }
  }

  async sendDirectUpload(
    metadata: Schemas['UploadRequest'],
    transfer: Transfer,
  ): Promise<Schemas['UploadResultResponse']> {
    const body = await this.sendFile({
      ...transfer,
      method: 'POST',
      path: '/uploads/direct',
      multipart: createForm(metadata),
    });
    return JSON.parse(body) as Schemas['UploadResultResponse'];
  }

  /** Makes one attempt: after a failure, the caller sends each file by itself. */
  async sendUploadBatch(
    uploads: Schemas['UploadRequest'][],
    transfer: Transfer,
  ): Promise<Schemas['UploadResultResponse'][]> {
    const body = await this.sendFileOnce({
      ...transfer,
      method: 'POST',
      path: '/uploads/direct/batch',
      multipart: createForm({ uploads }),
    });
    return (JSON.parse(body) as Schemas['UploadBatchResponse']).results;
  }

  async cancelUpload(uploadId: string): Promise<void> {
    const options = { params: { path: { id: uploadId } } };
    await this.sendRequest(() => this.api.DELETE('/uploads/{id}', options));
  }

  /** Takes a connection for each attempt, so that a backoff delay holds none. */
  private sendFile(options: FileRequest): Promise<string> {
    return this.sendRequest(() => this.sendFileOnce(options), options.signal);
  }

  private sendFileOnce(options: FileRequest): Promise<string> {
    return this.connections.runTask(() => this.api.uploadFile(options), options);
  }

  private sendRequest<Result>(
    request: () => Promise<Result>,
    signal?: AbortSignal,
  ): Promise<Result> {
    return retryRequest(request, { delaysMs: this.retryDelaysMs, signal });
  }
}

function createForm(metadata: object): FileRequest['multipart'] {
  return { fileFieldName: 'file', fields: { metadata: JSON.stringify(metadata) } };
}
