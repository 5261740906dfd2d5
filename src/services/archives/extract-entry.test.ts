import { randomBytes } from 'node:crypto';

import fc from 'fast-check';

import { extractEntry } from './extract-entry';
import { readArchive } from './read-archive';
import { createMemoryReader, createZip } from '../../../test/factories/zip-archive';
import { AbortError } from '../../lib/abort';
import { ContentError } from '../files/content-error';

const CONTENT = randomBytes(2_500_000).toString('hex');

async function extractAllFiles(zip, onChunk, signal = new AbortController().signal) {
  const reader = createMemoryReader(zip);
  for (const { entry } of (await readArchive(reader, signal)).files) {
    await extractEntry(reader, entry, { signal, writeChunk: async (chunk) => onChunk(chunk) });
  }
}

async function extractText(zip) {
  let text = '';
  await extractAllFiles(zip, (chunk) => (text += Buffer.from(chunk).toString()));
  return text;
}

it.each([
  ['a deflated entry', {}, {}],
  ['a stored entry', { method: 0 }, {}],
  ['an entry with a data descriptor', { hasDataDescriptor: true }, {}],
  ['a ZIP64 entry', {}, { isZip64: true }],
])('extracts %s that spans several reads', async (_, fields, options) => {
  const zip = createZip([{ name: 'a.txt', content: CONTENT, ...fields }], options);

  expect(await extractText(zip)).toBe(CONTENT);
});

it('writes a highly compressed entry in chunks of at most 128 KiB', async () => {
  const chunkSizes = [];

  await extractAllFiles(createZip([{ name: 'a', content: Buffer.alloc(3_000_000) }]), (chunk) =>
    chunkSizes.push(chunk.length),
  );

  expect(Math.max(...chunkSizes)).toBe(128 * 1024);
});

it('stops an entry that inflates past its declared size', async () => {
  const zip = createZip([
    { name: 'a', content: Buffer.alloc(20_000_000), declaredSizeBytes: 300_000 },
  ]);
  let writtenBytes = 0;

  const extraction = extractAllFiles(zip, (chunk) => (writtenBytes += chunk.length));

  await expect(extraction).rejects.toMatchObject({ failure: 'damaged_file' });
  expect(writtenBytes).toBeLessThanOrEqual(300_000);
});

it.each([
  ['damaged_file', { declaredCrc32: 1 }],
  ['damaged_file', { declaredSizeBytes: 6 }],
  ['password_protected', { isEncrypted: true }],
  ['unsupported_compression', { method: 14 }],
])('reports %s for an entry with %j', async (failure, fields) => {
  const zip = createZip([{ name: 'a.txt', content: 'hello', ...fields }]);

  await expect(extractText(zip)).rejects.toMatchObject({ failure });
});

it('stops when its signal aborts', async () => {
  const controller = new AbortController();
  const zip = createZip([{ name: 'a.txt', content: CONTENT }]);

  const extraction = extractAllFiles(zip, () => controller.abort(), controller.signal);

  await expect(extraction).rejects.toBeInstanceOf(AbortError);
});

it('returns entries or its own error for any damaged archive', async () => {
  const entries = [
    { name: 'a.txt', content: 'hello '.repeat(50) },
    { name: 'é.txt', content: 'stored', method: 0, hasDataDescriptor: true },
  ];
  const damage = fc.record({
    isZip64: fc.boolean(),
    overwrites: fc.array(fc.tuple(fc.noBias(fc.nat()), fc.nat(255)), { maxLength: 6 }),
    gap: fc.option(fc.tuple(fc.nat(400), fc.nat(400)), { freq: 2 }),
  });

  await fc.assert(
    fc.asyncProperty(damage, async ({ isZip64, overwrites, gap }) => {
      const bytes = [...createZip(entries, { isZip64 })];
      for (const [offset, value] of overwrites) bytes[offset % bytes.length] = value;
      if (gap) bytes.splice(...gap);

      await extractText(Buffer.from(bytes)).catch((error) =>
        expect(error).toBeInstanceOf(ContentError),
      );
    }),
    { seed: 20_270_109, numRuns: 2_000 },
  );
});
