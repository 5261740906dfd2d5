import type { Schemas } from '../../api/types';
import { ContentError } from '../files/content-error';
import { type FileFormat, getFileFormat } from '../files/file-format';

/** A native text field lays out all of its text on each keystroke. */
const MAX_EDITABLE_BYTES = 200_000;
const EDITABLE_FORMATS: readonly FileFormat[] = ['text', 'markdown', 'csv', 'code'];
const BYTE_ORDER_MARK = '\uFEFF';

export interface TextFile {
  /** Its lines end with LF. */
  text: string;
  lineEnding: string;
  hasByteOrderMark: boolean;
}

export function canEditText(file: Schemas['FileItemResponse']): boolean {
  return (
    file.kind === 'file' &&
    file.role !== 'viewer' &&
    file.trashedAt === null &&
    file.sizeBytes <= MAX_EDITABLE_BYTES &&
    EDITABLE_FORMATS.includes(getFileFormat(file.name))
  );
}

/** With `isTruncated`, `bytes` may end in the middle of a character. */
export function decodeTextFile(bytes: Uint8Array, { isTruncated = false } = {}): TextFile {
  const content = decodeUtf8(bytes, isTruncated);
  // UTF-16 without a byte order mark is valid UTF-8 that is full of NUL characters.
  if (content === null || content.includes('\0')) throw new ContentError('unsupported_encoding');
  const hasByteOrderMark = content.startsWith(BYTE_ORDER_MARK);
  return {
    text: content.slice(hasByteOrderMark ? 1 : 0).replace(/\r\n?/g, '\n'),
    lineEnding: /\r\n?|\n/.exec(content)?.[0] ?? '\n',
    hasByteOrderMark,
  };
}

export function encodeTextFile({ text, lineEnding, hasByteOrderMark }: TextFile): Uint8Array {
  const prefix = hasByteOrderMark ? BYTE_ORDER_MARK : '';
  return new TextEncoder().encode(prefix + text.replace(/\r\n?|\n/g, lineEnding));
}

/** Returns null when `bytes` is not UTF-8. */
export function decodeUtf8(bytes: Uint8Array, isTruncated = false): string | null {
  try {
    return new TextDecoder('utf-8', { fatal: true, ignoreBOM: true }).decode(bytes, {
      stream: isTruncated,
    });
  } catch {
    return null;
  }
}
