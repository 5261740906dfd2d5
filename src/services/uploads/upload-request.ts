import type { UploadSource } from './upload-source';
import type { Schemas } from '../../api/types';
import type { Priority } from '../../lib/semaphore';

/**
 * `id` makes the upload resumable and idempotent: persist it before the first attempt, and reuse it
 * until the upload is verified. Other content, or another destination, needs a new one.
 */
export type UploadMetadata = Schemas['UploadRequest'] & { id: string };

export interface UploadRequest {
  metadata: UploadMetadata;
  source: UploadSource;
  signal: AbortSignal;
  /** Decides which waiting upload gets staging space and a connection first. */
  priority?: Priority;
  /** Sends even a small file as a part, because the server may have received that part already. */
  isMultipart?: boolean;
  /** For display: includes bytes in flight, so it decreases when a part is retried. */
  onProgress?: (sentBytes: number) => void;
  /** For persistence: the total that the server has acknowledged. A direct upload has no parts. */
  onPartUploaded?: (acknowledgedBytes: number) => void | Promise<void>;
}

export function sumUploadBytes(uploads: readonly UploadRequest[]): number {
  return uploads.reduce((totalBytes, { metadata }) => totalBytes + metadata.sizeBytes, 0);
}
