import { toByteArray } from 'base64-js';

import type { ByteRange } from '../interfaces/file-system';
import { ContentError } from '../services/files/content-error';
import {
  type DocumentDescriptor,
  type HostMessage,
  MAX_READ_BYTES,
  type PageMessage,
} from '../services/viewer/document-messages';

declare const ReactNativeWebView: { postMessage(message: string): void };

const pendingReads = new Map<number, (bytes: Uint8Array) => void>();
let nextRequestId = 0;
let submitPassword: ((password: string) => void) | undefined;

export function postToHost(message: PageMessage): void {
  ReactNativeWebView.postMessage(JSON.stringify(message));
}

/** Tells the app that the page has loaded, and renders the document that the app then names. */
export function connectToHost(
  renderDocument: (descriptor: DocumentDescriptor) => Promise<void>,
): void {
  function handleMessage(message: HostMessage) {
    switch (message.type) {
      case 'open':
        renderDocument(message.document).then(
          () => postToHost({ type: 'rendered' }),
          reportFailure,
        );
        break;
      case 'style':
        for (const [name, value] of Object.entries(message.cssVariables)) {
          document.documentElement.style.setProperty(`--${name}`, value);
        }
        break;
      case 'bytes':
        pendingReads.get(message.requestId)?.(toByteArray(message.base64));
        pendingReads.delete(message.requestId);
        break;
      case 'password':
        submitPassword?.(message.password);
    }
  }

  function handleEvent(event: MessageEvent<string>) {
    // mammoth's ZIP reader schedules its work by posting messages to this window.
    if (event.source !== window) handleMessage(JSON.parse(event.data));
  }

  // iOS dispatches messages on `window` and Android on `document`; the capture phase sees both.
  window.addEventListener('message', handleEvent, { capture: true });
  window.addEventListener('load', () => postToHost({ type: 'ready' }));
}

export async function readDocumentBytes({
  offset,
  length,
}: ByteRange): Promise<Uint8Array<ArrayBuffer>> {
  const bytes = new Uint8Array(length);
  for (let index = 0; index < length; index += MAX_READ_BYTES) {
    const range = { offset: offset + index, length: Math.min(MAX_READ_BYTES, length - index) };
    bytes.set(await requestBytes(range), index);
  }
  return bytes;
}

export function requestPassword(isRetry: boolean, onSubmit: (password: string) => void): void {
  submitPassword = onSubmit;
  postToHost({ type: 'password_required', isRetry });
}

export function reportFailure(error: unknown): void {
  postToHost({
    type: 'failed',
    failure: error instanceof ContentError ? error.failure : 'damaged_file',
  });
}

function requestBytes(range: ByteRange): Promise<Uint8Array> {
  return new Promise((resolve) => {
    const requestId = nextRequestId++;
    pendingReads.set(requestId, resolve);
    postToHost({ type: 'read', requestId, range });
  });
}
