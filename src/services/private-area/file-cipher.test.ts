import { HEADER_BYTES } from './content-header';
import { CHUNK_BYTES, decryptFile, encryptFile, hashDecryptedFile } from './file-cipher';
import {
  createByteSource,
  createPatternSource,
  hashSource,
  readSource,
} from '../../../test/fakes/byte-source';
import { FakeCrypto } from '../../../test/fakes/fake-crypto';
import { FakeFileSystem } from '../../../test/fakes/fake-file-system';
import { GCM_TAG_BYTES } from '../../interfaces/crypto';

const SMALL_CHUNK_BYTES = 32;
const OUTPUT_URI = 'file:///output';
const crypto = new FakeCrypto();
const key = crypto.getRandomBytes(32);
const { signal } = new AbortController();

function prepareCipher(input) {
  const fileSystem = new FakeFileSystem();
  const request = { key, signal, sourceUri: 'file:///input', destinationUri: OUTPUT_URI };
  fileSystem.writeFile(request.sourceUri, input);
  return { adapters: { crypto, fileSystem }, request };
}

async function encryptSource(plaintext, chunkBytes = CHUNK_BYTES) {
  const { adapters, request } = prepareCipher(plaintext);
  await encryptFile(adapters, request, chunkBytes);
  return adapters.fileSystem.getContent(OUTPUT_URI);
}

/** Returns the header and the three chunks. */
async function encryptThreeChunks() {
  const plaintext = createPatternSource('seed', 3 * SMALL_CHUNK_BYTES);
  const bytes = await readSource(await encryptSource(plaintext, SMALL_CHUNK_BYTES));
  const getOffset = (index) => HEADER_BYTES + index * (SMALL_CHUNK_BYTES + GCM_TAG_BYTES);
  const chunks = [0, 1, 2].map((index) => bytes.slice(getOffset(index), getOffset(index + 1)));
  return [bytes.slice(0, HEADER_BYTES), ...chunks];
}

async function expectFailure(parts, reason = 'damaged') {
  const { adapters, request } = prepareCipher(createByteSource(Buffer.concat(parts)));

  await expect(decryptFile(adapters, request)).rejects.toMatchObject({ reason });
  expect(await adapters.fileSystem.getEntry(OUTPUT_URI)).toBeNull();
}

it.each([0, 1, CHUNK_BYTES - 1, CHUNK_BYTES, CHUNK_BYTES + 1, 2 * CHUNK_BYTES])(
  'round-trips %i bytes',
  async (sizeBytes) => {
    const plaintext = createPatternSource('seed', sizeBytes);
    const { adapters, request } = prepareCipher(await encryptSource(plaintext));

    await decryptFile(adapters, request);

    expect(await adapters.fileSystem.hashFile(OUTPUT_URI)).toEqual(await hashSource(plaintext));
  },
);

it('hashes the plaintext of every chunk', async () => {
  const plaintext = createPatternSource('seed', 3 * SMALL_CHUNK_BYTES);
  const { adapters, request } = prepareCipher(await encryptSource(plaintext, SMALL_CHUNK_BYTES));

  const sha256 = await hashDecryptedFile(adapters, request);

  expect(sha256).toBe((await hashSource(plaintext)).sha256);
});

describe('fails and leaves no partial content', () => {
  it('for a flipped bit in any byte', async () => {
    const bytes = Buffer.concat(await encryptThreeChunks());

    for (const flippedIndex of bytes.keys()) {
      const flippedBytes = bytes.map((byte, index) => (index === flippedIndex ? byte ^ 1 : byte));
      await expectFailure([flippedBytes], expect.stringMatching(/damaged|unsupported_version/));
    }
  });

  it.each([
    ['reordered chunks', [0, 2, 1, 3]],
    ['a repeated chunk', [0, 1, 1, 2, 3]],
    ['a dropped first chunk', [0, 2, 3]],
    ['a dropped last chunk', [0, 1, 2]],
    ['a chunk after the last', [0, 1, 2, 3, 3]],
    ['a header without chunks', [0]],
    ['no bytes', []],
  ])('for %s', async (_, partIndexes) => {
    const parts = await encryptThreeChunks();

    await expectFailure(partIndexes.map((index) => parts[index]));
  });

  it('for a chunk swapped in from another file', async () => {
    const [header, firstChunk, , lastChunk] = await encryptThreeChunks();
    const [, , foreignChunk] = await encryptThreeChunks();

    await expectFailure([header, firstChunk, foreignChunk, lastChunk]);
  });

  it('for a newer format version', async () => {
    const [header, ...chunks] = await encryptThreeChunks();
    header[4] = 2;

    await expectFailure([header, ...chunks], 'unsupported_version');
  });
});
