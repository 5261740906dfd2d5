import { convertToHtml } from 'mammoth';

import { readDocumentBytes } from './host';
import { sanitizeHtml } from './sanitize-html';
import { ContentError } from '../services/files/content-error';

/** mammoth holds the whole document, and its pictures again as base64. */
const MAX_DOCX_BYTES = 50_000_000;
const ZIP_PREFIX = 'PK';
/** Word wraps an encrypted document in an OLE compound file. */
const COMPOUND_FILE_PREFIX = '\xD0\xCF';

export async function renderDocx(sizeBytes: number): Promise<Node> {
  if (sizeBytes > MAX_DOCX_BYTES) throw new ContentError('too_large');
  const bytes = await readDocumentBytes({ offset: 0, length: sizeBytes });
  const prefix = String.fromCharCode(...bytes.subarray(0, 2));
  if (prefix === COMPOUND_FILE_PREFIX) throw new ContentError('password_protected');
  if (prefix !== ZIP_PREFIX) throw new ContentError('unrecognized_format');

  const { value: html } = await convertToHtml({ arrayBuffer: bytes.buffer });
  return sanitizeHtml(html);
}
