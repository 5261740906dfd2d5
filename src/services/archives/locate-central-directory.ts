import { readZipRecord, type ZipRecord } from './zip-records';
import type { ByteRange } from '../../interfaces/file-system';
import { ContentError } from '../files/content-error';
import type { ByteReader } from '../viewer/byte-reader';

// Field offsets are those of PKWARE's APPNOTE.TXT, sections 4.3.14 to 4.3.16.
const END_RECORD = {
  signature: 0x06054b50,
  directorySize: 12,
  directoryOffset: 16,
  commentLength: 20,
  length: 22,
};
const ZIP64_LOCATOR = { signature: 0x07064b50, endRecordOffset: 8, length: 20 };
const ZIP64_END_RECORD = {
  signature: 0x06064b50,
  directorySize: 40,
  directoryOffset: 48,
  length: 56,
};

const MAX_COMMENT_LENGTH = 0xffff;
const MAX_TAIL_LENGTH = ZIP64_LOCATOR.length + END_RECORD.length + MAX_COMMENT_LENGTH;

export async function locateCentralDirectory(
  reader: ByteReader,
  signal: AbortSignal,
): Promise<ByteRange> {
  const length = Math.min(reader.sizeBytes, MAX_TAIL_LENGTH);
  const tail = await readZipRecord(reader, { offset: reader.sizeBytes - length, length }, signal);
  const endOffset = findEndRecord(tail);
  if (endOffset === null) {
    const failure = (await hasZipPrefix(reader, signal)) ? 'damaged_file' : 'unrecognized_format';
    throw new ContentError(failure, 'No end of central directory record');
  }

  const locatorOffset = endOffset - ZIP64_LOCATOR.length;
  if (locatorOffset < 0 || tail.readUint32(locatorOffset) !== ZIP64_LOCATOR.signature) {
    return {
      offset: tail.readUint32(endOffset + END_RECORD.directoryOffset),
      length: tail.readUint32(endOffset + END_RECORD.directorySize),
    };
  }

  const offset = tail.readUint64(locatorOffset + ZIP64_LOCATOR.endRecordOffset);
  const record = await readZipRecord(reader, { offset, length: ZIP64_END_RECORD.length }, signal);
  record.requireSignature(0, ZIP64_END_RECORD.signature);
  return {
    offset: record.readUint64(ZIP64_END_RECORD.directoryOffset),
    length: record.readUint64(ZIP64_END_RECORD.directorySize),
  };
}

/** Searches backwards, because a comment or unrelated bytes may follow the record. */
function findEndRecord(tail: ZipRecord): number | null {
  const lastOffset = tail.bytes.length - END_RECORD.length;
  for (let offset = lastOffset; offset >= 0; offset -= 1) {
    if (tail.readUint32(offset) !== END_RECORD.signature) continue;
    if (offset + tail.readUint16(offset + END_RECORD.commentLength) <= lastOffset) return offset;
  }
  return null;
}

async function hasZipPrefix(reader: ByteReader, signal: AbortSignal): Promise<boolean> {
  const prefix = await reader.readBytes(
    { offset: 0, length: Math.min(reader.sizeBytes, 2) },
    signal,
  );
  return String.fromCharCode(...prefix) === 'PK';
}
