import { toByteArray } from 'base64-js';
import {
  getDocument,
  PasswordResponses,
  PDFDataRangeTransport,
  type PDFDocumentProxy,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
// Importing the worker's code makes pdf.js run it in this page, which may start no worker.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';

import { readDocumentBytes, requestPassword } from './host';
import { ContentError } from '../services/files/content-error';
import { MAX_READ_BYTES } from '../services/viewer/document-messages';

/** Character maps, symbol fonts and image decoders in base64, by file name. The build defines it. */
declare const PDF_RESOURCES: Record<string, string>;

const HEADER_SEARCH_BYTES = 1024;

class HostTransport extends PDFDataRangeTransport {
  override requestDataRange(begin: number, end: number): void {
    void readDocumentBytes({ offset: begin, length: end - begin }).then((bytes) =>
      this.onDataRange(begin, bytes),
    );
  }
}

class BundledResourceFactory {
  async fetch({ filename }: { filename: string }): Promise<Uint8Array> {
    const base64 = PDF_RESOURCES[filename];
    if (base64 === undefined) throw new Error(`Resource ${filename} is not bundled`);
    return toByteArray(base64);
  }
}

/** Reads only the parts of the file that the requested pages need. */
export async function openPdf(sizeBytes: number): Promise<PDFDocumentProxy> {
  const header = await readDocumentBytes({
    offset: 0,
    length: Math.min(sizeBytes, HEADER_SEARCH_BYTES),
  });
  if (!String.fromCharCode(...header).includes('%PDF-')) {
    throw new ContentError('unrecognized_format');
  }

  const task = getDocument({
    range: new HostTransport(sizeBytes, null),
    rangeChunkSize: MAX_READ_BYTES,
    disableAutoFetch: true,
    disableStream: true,
    useWorkerFetch: false,
    BinaryDataFactory: BundledResourceFactory,
  });
  task.onPassword = (submitPassword: (password: string) => void, reason: number) =>
    requestPassword(reason === PasswordResponses.INCORRECT_PASSWORD, submitPassword);
  return task.promise;
}
