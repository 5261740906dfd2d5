import { buildChunkNonce, createHeader, HEADER_BYTES, parseChunkSize } from './content-header';
import { PrivateAreaError } from './private-area-error';
import type { Adapters } from '../../interfaces/adapters';
import { type AesGcmParameters, GCM_TAG_BYTES } from '../../interfaces/crypto';
import { throwIfAborted } from '../../lib/abort';
import { yieldToEventLoop } from '../../lib/delay';

export const CHUNK_BYTES = 1024 * 1024;
/** Reading, encrypting and writing all block the JavaScript thread. */
const MAX_BLOCKING_MS = 30;

type CipherAdapters = Pick<Adapters, 'crypto' | 'fileSystem'>;

interface SourceRequest {
  key: Uint8Array;
  sourceUri: string;
  signal: AbortSignal;
  onProgress?: (fraction: number) => void;
}

interface CipherRequest extends SourceRequest {
  /** Must not exist yet. */
  destinationUri: string;
}

interface ChunkLayout {
  header: Uint8Array;
  sourceOffset: number;
  sourceChunkBytes: number;
}

export async function encryptFile(
  adapters: CipherAdapters,
  request: CipherRequest,
  chunkBytes: number = CHUNK_BYTES,
): Promise<void> {
  const { crypto, fileSystem } = adapters;
  const header = createHeader(crypto, chunkBytes);
  await fileSystem.appendBytes(request.destinationUri, header);
  const layout = { header, sourceOffset: 0, sourceChunkBytes: chunkBytes };
  await forEachChunk(adapters, request, layout, async (plaintext, parameters) => {
    const ciphertext = await crypto.encryptAesGcm(plaintext, parameters);
    await fileSystem.appendBytes(request.destinationUri, ciphertext);
  });
}

/** A rejection leaves no partial content at `request.destinationUri`. */
export async function decryptFile(adapters: CipherAdapters, request: CipherRequest): Promise<void> {
  const { fileSystem } = adapters;
  try {
    await decryptChunks(adapters, request, (plaintext) =>
      fileSystem.appendBytes(request.destinationUri, plaintext),
    );
  } catch (error) {
    await fileSystem.deleteEntry(request.destinationUri);
    throw error;
  }
}

/** Returns the SHA-256 of what `decryptFile` would write, without writing it. */
export async function hashDecryptedFile(
  adapters: CipherAdapters,
  request: SourceRequest,
): Promise<string> {
  const hasher = await adapters.crypto.createSha256Hasher();
  await decryptChunks(adapters, request, async (plaintext) => hasher.update(plaintext));
  return hasher.digest('hex');
}

async function decryptChunks(
  adapters: CipherAdapters,
  request: SourceRequest,
  consumePlaintext: (plaintext: Uint8Array) => Promise<unknown>,
): Promise<void> {
  const { crypto, fileSystem } = adapters;
  const header = await fileSystem.readBytes(request.sourceUri, { offset: 0, length: HEADER_BYTES });
  const sourceChunkBytes = parseChunkSize(header) + GCM_TAG_BYTES;
  const layout = { header, sourceOffset: HEADER_BYTES, sourceChunkBytes };
  await forEachChunk(adapters, request, layout, async (ciphertext, parameters) => {
    const plaintext = await crypto.decryptAesGcm(ciphertext, parameters);
    if (!plaintext) throw new PrivateAreaError('damaged', 'A chunk failed authentication');
    await consumePlaintext(plaintext);
  });
}

async function forEachChunk(
  { fileSystem }: CipherAdapters,
  { key, sourceUri, signal, onProgress }: SourceRequest,
  { header, sourceOffset, sourceChunkBytes }: ChunkLayout,
  consumeChunk: (chunk: Uint8Array, parameters: AesGcmParameters) => Promise<void>,
): Promise<void> {
  const sourceBytes = (await fileSystem.getEntry(sourceUri))?.sizeBytes ?? 0;
  // An empty file has one empty chunk, so that it differs from a file that lost all its chunks.
  const chunkCount = Math.max(1, Math.ceil((sourceBytes - sourceOffset) / sourceChunkBytes));
  let yieldedAt = Date.now();
  for (let index = 0; index < chunkCount; index++) {
    throwIfAborted(signal);
    const offset = sourceOffset + index * sourceChunkBytes;
    const chunk = await fileSystem.readBytes(sourceUri, { offset, length: sourceChunkBytes });
    const nonce = buildChunkNonce(header, index, index === chunkCount - 1);
    await consumeChunk(chunk, { key, nonce, associatedData: header });

    if (Date.now() - yieldedAt >= MAX_BLOCKING_MS) {
      onProgress?.((index + 1) / chunkCount);
      await yieldToEventLoop();
      yieldedAt = Date.now();
    }
  }
}
