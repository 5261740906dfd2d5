import { FORMAT_VERSION, NONCE_BYTES, requireKnownVersion } from './envelope';
import { PrivateAreaError } from './private-area-error';
import type { Crypto } from '../../interfaces/crypto';

export const HEADER_BYTES = 16;
/** "TUCK" in ASCII. */
const MAGIC = 0x5455434b;
const VERSION_OFFSET = 4;
const CHUNK_SIZE_OFFSET = 5;
const NONCE_PREFIX_OFFSET = 9;
const NONCE_PREFIX_BYTES = HEADER_BYTES - NONCE_PREFIX_OFFSET;
/** The header is read before anything is authenticated, so it must not cause a large allocation. */
const MAX_CHUNK_BYTES = 16 * 1024 * 1024;

/** docs/security.md specifies the layout. */
export function createHeader(crypto: Crypto, chunkBytes: number): Uint8Array {
  const header = new Uint8Array(HEADER_BYTES);
  const view = new DataView(header.buffer);
  view.setUint32(0, MAGIC);
  view.setUint8(VERSION_OFFSET, FORMAT_VERSION);
  view.setUint32(CHUNK_SIZE_OFFSET, chunkBytes);
  header.set(crypto.getRandomBytes(NONCE_PREFIX_BYTES), NONCE_PREFIX_OFFSET);
  return header;
}

/** Validates `header` and returns the plaintext size of a full chunk. */
export function parseChunkSize(header: Uint8Array): number {
  const view = new DataView(header.buffer, header.byteOffset, header.length);
  if (header.length < HEADER_BYTES || view.getUint32(0) !== MAGIC) {
    throw new PrivateAreaError('damaged', 'The content has no valid header');
  }
  requireKnownVersion(view.getUint8(VERSION_OFFSET));
  const chunkBytes = view.getUint32(CHUNK_SIZE_OFFSET);
  if (chunkBytes === 0 || chunkBytes > MAX_CHUNK_BYTES) {
    throw new PrivateAreaError('damaged', `Chunk size ${chunkBytes} is out of range`);
  }
  return chunkBytes;
}

/** A chunk at another index, or a last chunk that was not written as such, fails authentication. */
export function buildChunkNonce(header: Uint8Array, index: number, isFinal: boolean): Uint8Array {
  const nonce = new Uint8Array(NONCE_BYTES);
  const view = new DataView(nonce.buffer);
  nonce.set(header.subarray(NONCE_PREFIX_OFFSET));
  view.setUint32(NONCE_PREFIX_BYTES, index);
  view.setUint8(NONCE_BYTES - 1, isFinal ? 1 : 0);
  return nonce;
}
