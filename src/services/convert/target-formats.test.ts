import { listTargetFormats } from './target-formats';

const TARGETS = { targetsByMimeType: { 'image/png': ['jpg', 'webp'] } };
const FILE = { mimeType: 'image/png', canEditParent: true, trashedAt: null };

it('offers the formats that the server lists for the type', () => {
  expect(listTargetFormats(FILE, TARGETS)).toEqual(['jpg', 'webp']);
});

it.each([
  { mimeType: 'application/zip' },
  { canEditParent: false },
  { trashedAt: '2026-05-01T00:00:00Z' },
])('offers nothing for a file with %j', (fields) => {
  expect(listTargetFormats({ ...FILE, ...fields }, TARGETS)).toEqual([]);
});
