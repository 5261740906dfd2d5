import type { ByteRange } from '../../interfaces/file-system';
import type { ContentFailure } from '../files/content-error';

/** Base64-encoding one read of this size holds the app's JavaScript thread for about a frame. */
export const MAX_READ_BYTES = 128 * 1024;
export const MAX_TEXT_PREVIEW_BYTES = 5_000_000;

export interface DocumentDescriptor {
  format: 'pdf' | 'docx' | 'markdown' | 'csv' | 'code' | 'text';
  extension: string;
  sizeBytes: number;
}

/** From the app to the document page, which gets bytes and never a URL or a token. */
export type HostMessage =
  | { type: 'open'; document: DocumentDescriptor }
  | { type: 'style'; cssVariables: Record<string, string> }
  | { type: 'bytes'; requestId: number; base64: string }
  | { type: 'password'; password: string };

/** From the document page to the app. */
export type PageMessage =
  | { type: 'ready' }
  | { type: 'read'; requestId: number; range: ByteRange }
  | { type: 'rendered' }
  | { type: 'failed'; failure: ContentFailure }
  | { type: 'password_required'; isRetry: boolean }
  | { type: 'page_changed'; pageNumber: number; pageCount: number }
  | { type: 'tapped' };
