import { createHash } from 'node:crypto';

import fc from 'fast-check';

import {
  concatenateSources,
  createByteSource,
  createPatternSource,
  hashSource,
  readSource,
  sliceSource,
} from './byte-source';

const PART_SIZE_BYTES = 8 * 1024 * 1024;

describe('ByteSource', () => {
  it('reads a slice as the same range of the whole content', async () => {
    const source = concatenateSources([
      createByteSource('header'),
      createPatternSource('body', 140_000),
      createByteSource('trailer'),
    ]);
    const bytes = await readSource(source);

    await fc.assert(
      fc.asyncProperty(fc.nat(150_000), fc.nat(150_000), async (offset, length) => {
        const slice = await readSource(sliceSource(source, { offset, length }));

        expect(Buffer.compare(slice, bytes.subarray(offset, offset + length))).toBe(0);
      }),
    );
  });

  it("hashes several chunks to the same digest as Node's SHA-256", async () => {
    const source = createPatternSource('video', 9_000_000);
    const expectedSha256 = createHash('sha256')
      .update(await readSource(source))
      .digest('hex');

    const digest = await hashSource(source);

    expect(digest).toEqual({ sha256: expectedSha256, sizeBytes: 9_000_000 });
  });

  it('gives patterns with different seeds different hashes', async () => {
    const firstDigest = await hashSource(createPatternSource('asset-1', 100));
    const secondDigest = await hashSource(createPatternSource('asset-2', 100));

    expect(firstDigest.sha256).not.toBe(secondDigest.sha256);
  });

  it('gives the parts of one pattern different bytes', async () => {
    const source = createPatternSource('video', 3 * PART_SIZE_BYTES);

    const secondPart = sliceSource(source, { offset: PART_SIZE_BYTES, length: 16 });
    const thirdPart = sliceSource(source, { offset: 2 * PART_SIZE_BYTES, length: 16 });

    expect(await readSource(secondPart)).not.toEqual(await readSource(thirdPart));
  });
});
