import { buildChunkNonce, createHeader, HEADER_BYTES, parseChunkSize } from './content-header';
import { PrivateAreaError } from './private-area-error';
import type { Adapters } from '../../interfaces/adapters';
import { type AesGcmParameters, GCM_TAG_BYTES } from '../../interfaces/crypto';
import { throwIfAborted } from '../../lib/abort';
import { sleep } from '../../lib/sleep';

export const CHUNK_BYTES = 1024 * 1024;
/** Reading, encrypting and writing all block the JavaScript thread. */
const MAX_BLOCKING_MS = 30;

type CipherAdapters = Pick<Adapters, 'crypto' | 'fileSystem'>;

interface CipherRequest {
  key: Uint8Array;
  sourceUri: string;
  /** Must not exist yet. It does not exist after a rejection either. */
  destinationUri: string;
  signal: AbortSignal;
  onProgress?: (fraction: number) => void;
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
  await transformChunks(adapters, request, layout, (chunk, parameters) =>
    crypto.encryptAesGcm(chunk, parameters),
  );
}

export async function decryptFile(adapters: CipherAdapters, request: CipherRequest): Promise<void> {
  const { crypto, fileSystem } = adapters;
  const header = await fileSystem.readBytes(request.sourceUri, { offset: 0, length: HEADER_BYTES });
  const sourceChunkBytes = parseChunkSize(header) + GCM_TAG_BYTES;
  const layout = { header, sourceOffset: HEADER_BYTES, sourceChunkBytes };
  await transformChunks(adapters, request, layout, async (chunk, parameters) => {
    const plaintext = await crypto.decryptAesGcm(chunk, parameters);
    if (!plaintext) throw new PrivateAreaError('damaged', 'A chunk failed authentication');
    return plaintext;
  });
}

async function transformChunks(
  { fileSystem }: CipherAdapters,
  { key, sourceUri, destinationUri, signal, onProgress }: CipherRequest,
  { header, sourceOffset, sourceChunkBytes }: ChunkLayout,
  transformChunk: (chunk: Uint8Array, parameters: AesGcmParameters) => Promise<Uint8Array>,
): Promise<void> {
  const sourceBytes = (await fileSystem.getEntry(sourceUri))?.sizeBytes ?? 0;
  // An empty file has one empty chunk, so that it differs from a file that lost all its chunks.
  const chunkCount = Math.max(1, Math.ceil((sourceBytes - sourceOffset) / sourceChunkBytes));
  let yieldedAt = Date.now();
  try {
    for (let index = 0; index < chunkCount; index++) {
      throwIfAborted(signal);
      const offset = sourceOffset + index * sourceChunkBytes;
      const chunk = await fileSystem.readBytes(sourceUri, { offset, length: sourceChunkBytes });
      const nonce = buildChunkNonce(header, index, index === chunkCount - 1);
      const output = await transformChunk(chunk, { key, nonce, associatedData: header });
      await fileSystem.appendBytes(destinationUri, output);

      if (Date.now() - yieldedAt >= MAX_BLOCKING_MS) {
        onProgress?.((index + 1) / chunkCount);
        await sleep(0);
        yieldedAt = Date.now();
      }
    }
  } catch (error) {
    await fileSystem.deleteEntry(destinationUri);
    throw error;
  }
}
