import { buf as updateCrc32 } from 'crc-32';
import {
  Z_BUF_ERROR,
  Z_NO_FLUSH,
  Z_OK,
  Z_STREAM_END,
  zlibInflate,
  zlibInflateInit2,
  ZStream,
} from 'pako';

import type { ZipEntry } from './central-directory';
import { readZipRecord } from './zip-records';
import { yieldToEventLoop } from '../../lib/delay';
import { ContentError } from '../files/content-error';
import type { ByteReader } from '../viewer/byte-reader';
import type { ContentOptions } from '../viewer/viewer-item';

// Field offsets are those of PKWARE's APPNOTE.TXT, section 4.3.7.
const LOCAL_HEADER = { signature: 0x04034b50, nameLength: 26, extraLength: 28, length: 30 };
const METHODS = { stored: 0, deflated: 8 };
/** A negative window size selects a stream without a zlib header. */
const RAW_WINDOW_BITS = -15;
const READ_SIZE_BYTES = 2 * 1024 * 1024;
/** Without a JIT, inflating and checking one chunk takes about a frame. */
const CHUNK_SIZE_BYTES = 128 * 1024;

interface ExtractOptions extends ContentOptions {
  /** The memory of `chunk` is reused once the returned promise settles. */
  writeChunk: (chunk: Uint8Array) => Promise<void>;
}

type BlockDecoder = (block: Uint8Array) => Iterable<Uint8Array>;

export function canExtractEntry({ isEncrypted, compressionMethod, sizeBytes }: ZipEntry): boolean {
  return sizeBytes > 0 && !isEncrypted && Object.values(METHODS).includes(compressionMethod);
}

/** Streams one entry in constant memory, and rejects unless its size and CRC are as declared. */
export async function extractEntry(
  reader: ByteReader,
  entry: ZipEntry,
  { writeChunk, signal, onProgress }: ExtractOptions,
): Promise<void> {
  const decodeBlock = createBlockDecoder(entry);
  const startOffset = await findDataOffset(reader, entry, signal);
  const endOffset = startOffset + entry.compressedSizeBytes;
  let outputBytes = 0;
  let crc32 = 0;

  for (let offset = startOffset; offset < endOffset; offset += READ_SIZE_BYTES) {
    const length = Math.min(READ_SIZE_BYTES, endOffset - offset);
    const block = await readZipRecord(reader, { offset, length }, signal);
    for (const chunk of decodeBlock(block.bytes)) {
      outputBytes += chunk.length;
      if (outputBytes > entry.sizeBytes) {
        throw new ContentError(
          'damaged_file',
          `Entry exceeds its declared ${entry.sizeBytes} bytes`,
        );
      }
      crc32 = updateCrc32(chunk, crc32);
      await writeChunk(chunk);
      onProgress?.(outputBytes);
      await yieldToEventLoop(signal);
    }
  }

  if (outputBytes !== entry.sizeBytes || crc32 >>> 0 !== entry.crc32) {
    throw new ContentError(
      'damaged_file',
      `Size or CRC mismatch after ${outputBytes} of ${entry.sizeBytes} bytes`,
    );
  }
}

/** The local header's name and extra field may differ in length from the central directory's. */
async function findDataOffset(
  reader: ByteReader,
  { localHeaderOffset: offset }: ZipEntry,
  signal: AbortSignal,
): Promise<number> {
  const header = await readZipRecord(reader, { offset, length: LOCAL_HEADER.length }, signal);
  header.requireSignature(0, LOCAL_HEADER.signature);
  const variableLength =
    header.readUint16(LOCAL_HEADER.nameLength) + header.readUint16(LOCAL_HEADER.extraLength);
  return offset + LOCAL_HEADER.length + variableLength;
}

function createBlockDecoder({ isEncrypted, compressionMethod }: ZipEntry): BlockDecoder {
  if (isEncrypted) throw new ContentError('password_protected');
  if (compressionMethod === METHODS.stored) return splitBlock;
  if (compressionMethod !== METHODS.deflated) {
    throw new ContentError('unsupported_compression', `Compression method ${compressionMethod}`);
  }
  const stream = new ZStream();
  zlibInflateInit2(stream, RAW_WINDOW_BITS);
  return (block) => inflateBlock(stream, block);
}

function* splitBlock(block: Uint8Array): Generator<Uint8Array> {
  for (let offset = 0; offset < block.length; offset += CHUNK_SIZE_BYTES) {
    yield block.subarray(offset, offset + CHUNK_SIZE_BYTES);
  }
}

/** Uses the zlib API because `Inflate.push` expands all its input, up to 1,000 times, in one call. */
function* inflateBlock(stream: ZStream, block: Uint8Array): Generator<Uint8Array> {
  const output = new Uint8Array(CHUNK_SIZE_BYTES);
  Object.assign(stream, { input: block, next_in: 0, avail_in: block.length });
  do {
    Object.assign(stream, { output, next_out: 0, avail_out: output.length });
    const status = zlibInflate(stream, Z_NO_FLUSH);
    // Z_BUF_ERROR only says that the stream needs the next block.
    if (status !== Z_OK && status !== Z_STREAM_END && status !== Z_BUF_ERROR) {
      throw new ContentError('damaged_file', `Inflate failed with status ${status}: ${stream.msg}`);
    }
    yield output.subarray(0, stream.next_out);
  } while (stream.avail_out === 0);
}
