import { createSHA256 } from 'hash-wasm';

import type { ByteRange, FileDigest } from '../../src/interfaces/file-system';

/**
 * File content whose bytes are produced on demand, so a 2 GB video takes no memory.
 * It is plain data, which lets the preview store it in IndexedDB.
 */
export type ByteSource = { sizeBytes: number } & (
  | { kind: 'bytes'; bytes: Uint8Array }
  | { kind: 'pattern'; seed: string }
  | { kind: 'url'; url: string }
  | { kind: 'slice'; source: ByteSource; offset: number }
  | { kind: 'concatenation'; sources: readonly ByteSource[] }
);

const HASH_CHUNK_SIZE_BYTES = 4 * 1024 * 1024;

// The length is prime, so no two 8 MiB parts of a pattern have the same bytes.
const PATTERN_BLOCK = Uint8Array.from(
  { length: 65_521 },
  (_, index) => Math.imul(index * index + index + 1, 0x9e3779b1) >>> 24,
);

export function createByteSource(content: Uint8Array | string): ByteSource {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return { kind: 'bytes', bytes, sizeBytes: bytes.length };
}

/** The bytes start with `seed`, so sources with different seeds have different hashes. */
export function createPatternSource(seed: string, sizeBytes: number): ByteSource {
  return { kind: 'pattern', seed, sizeBytes };
}

/** Truncates `range` at the end of `source`. */
export function sliceSource(source: ByteSource, { offset, length }: ByteRange): ByteSource {
  const sizeBytes = Math.max(0, Math.min(length, source.sizeBytes - offset));
  return { kind: 'slice', source, offset, sizeBytes };
}

export function concatenateSources(sources: readonly ByteSource[]): ByteSource {
  return {
    kind: 'concatenation',
    sources: sources.flatMap((source) =>
      source.kind === 'concatenation' ? source.sources : [source],
    ),
    sizeBytes: sources.reduce((total, source) => total + source.sizeBytes, 0),
  };
}

export async function readSource(source: ByteSource): Promise<Uint8Array<ArrayBuffer>> {
  const bytes = new Uint8Array(source.sizeBytes);
  await fillBuffer(bytes, source, 0);
  return bytes;
}

/** `onChunk` runs before each chunk is read, and may throw to cancel. */
export async function hashSource(
  source: ByteSource,
  onChunk?: (chunkSizeBytes: number) => void,
): Promise<FileDigest> {
  const hasher = await createSHA256();
  for (let offset = 0; offset < source.sizeBytes; offset += HASH_CHUNK_SIZE_BYTES) {
    const chunk = sliceSource(source, { offset, length: HASH_CHUNK_SIZE_BYTES });
    onChunk?.(chunk.sizeBytes);
    hasher.update(await readSource(chunk));
  }
  return { sha256: hasher.digest('hex'), sizeBytes: source.sizeBytes };
}

async function fillBuffer(buffer: Uint8Array, source: ByteSource, offset: number): Promise<void> {
  switch (source.kind) {
    case 'bytes':
      return buffer.set(source.bytes.subarray(offset, offset + buffer.length));
    case 'pattern':
      return fillFromPattern(buffer, source.seed, offset);
    case 'url':
      return fillBuffer(buffer, await fetchSource(source.url), offset);
    case 'slice':
      return fillBuffer(buffer, source.source, source.offset + offset);
    case 'concatenation':
      return fillFromSources(buffer, source.sources, offset);
  }
}

async function fillFromPattern(buffer: Uint8Array, seed: string, offset: number): Promise<void> {
  for (let index = 0; index < buffer.length;) {
    const blockOffset = (offset + index) % PATTERN_BLOCK.length;
    const block = PATTERN_BLOCK.subarray(blockOffset, blockOffset + buffer.length - index);
    buffer.set(block, index);
    index += block.length;
  }
  await fillBuffer(buffer, createByteSource(`${seed}\n`), offset);
}

async function fillFromSources(
  buffer: Uint8Array,
  sources: readonly ByteSource[],
  offset: number,
): Promise<void> {
  let sourceStart = 0;
  for (const source of sources) {
    const start = Math.max(offset, sourceStart);
    const end = Math.min(offset + buffer.length, sourceStart + source.sizeBytes);
    if (start < end) {
      await fillBuffer(buffer.subarray(start - offset, end - offset), source, start - sourceStart);
    }
    sourceStart += source.sizeBytes;
  }
}

async function fetchSource(url: string): Promise<ByteSource> {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}`);
  return createByteSource(new Uint8Array(await response.arrayBuffer()));
}
