import { randomBytes } from 'node:crypto';

import { listChildren } from './archive-listing';
import { readArchive } from './read-archive';
import { createMemoryReader, createZip } from '../../../test/factories/zip-archive';

const { signal } = new AbortController();
const readRoot = (bytes) => readArchive(createMemoryReader(bytes), signal);
const listNames = (directory) => listChildren(directory).map(({ name }) => name);

it('lists directories first, then files in natural order', async () => {
  const zip = createZip([{ name: 'page 10.jpg' }, { name: 'Page 2.jpg' }, { name: 'scans/' }]);

  expect(listNames(await readRoot(zip))).toEqual(['scans', 'Page 2.jpg', 'page 10.jpg']);
});

it.each(['trip/day.txt', 'trip\\day.txt', '/trip/./day.txt', '../trip/day.txt'])(
  'lists %s in the directory trip',
  async (name) => {
    const root = await readRoot(createZip([{ name }]));

    expect(listNames(root.directories.get('trip'))).toEqual(['day.txt']);
  },
);

it('hides the resource forks that macOS adds', async () => {
  const zip = createZip([{ name: 'a.jpg' }, { name: '__MACOSX/._a.jpg' }]);

  expect(listNames(await readRoot(zip))).toEqual(['a.jpg']);
});

it('decodes a UTF-8 name that lacks the UTF-8 flag', async () => {
  expect(listNames(await readRoot(createZip([{ name: '写真.txt' }])))).toEqual(['写真.txt']);
});

it('decodes a code page 437 name', async () => {
  const zip = createZip([{ name: Buffer.from('caf\x82', 'latin1') }]);

  expect(listNames(await readRoot(zip))).toEqual(['café']);
});

it('prefers the Unicode path field to the stored name', async () => {
  const extraField = Buffer.from('up\x0b\0\x01....Дом');

  expect(listNames(await readRoot(createZip([{ name: '???', extraField }])))).toEqual(['Дом']);
});

it('reads a size above 4 GiB from a ZIP64 archive', async () => {
  const zip = createZip([{ name: 'film.mov', declaredSizeBytes: 5e9 }], { isZip64: true });

  expect((await readRoot(zip)).files[0].entry.sizeBytes).toBe(5e9);
});

it('ignores bytes after the archive', async () => {
  const zip = Buffer.concat([createZip([{ name: 'a.txt' }]), Buffer.from('trailing bytes')]);

  expect(listNames(await readRoot(zip))).toEqual(['a.txt']);
});

it('returns an empty root for an archive without entries', async () => {
  expect(listNames(await readRoot(createZip([])))).toEqual([]);
});

it('reads under 1% of a 10 MB archive', async () => {
  const reader = createMemoryReader(
    createZip([{ name: 'a.bin', content: randomBytes(10_000_000), method: 0 }]),
  );

  await readArchive(reader, signal);

  expect(reader.readByteCount).toBeLessThan(100_000);
});

it('reports a truncated archive as damaged', async () => {
  const zip = createZip([{ name: 'a.txt', content: 'hello' }]).subarray(0, -10);

  await expect(readRoot(zip)).rejects.toMatchObject({ failure: 'damaged_file' });
});

it('reports a file that is not an archive', async () => {
  await expect(readRoot(Buffer.from('plain text'))).rejects.toMatchObject({
    failure: 'unrecognized_format',
  });
});

it('lists 100,000 entries although the 16-bit count wraps around', async () => {
  const zip = createZip(Array(100_000).fill({ name: 'a', method: 0 }));

  expect((await readRoot(zip)).files.length).toBe(100_000);
});

it('refuses more than 100,000 entries', async () => {
  const zip = createZip(Array(100_001).fill({ name: 'a', method: 0 }));

  await expect(readRoot(zip)).rejects.toMatchObject({ failure: 'too_many_entries' });
});
