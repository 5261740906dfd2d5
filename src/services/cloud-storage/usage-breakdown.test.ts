import { listUsageEntries, selectBarEntries } from './usage-breakdown';

const entries = listUsageEntries({
  categories: [
    { category: 'image', fileCount: 2, sizeBytes: 20 },
    { category: 'pdf', fileCount: 1, sizeBytes: 1 },
  ],
  trashBytes: 30,
  lockedBytes: 0,
  versionBytes: 0,
});

const listKinds = (usageEntries) => usageEntries.map(({ kind }) => kind);

it('lists what uses storage, largest first', () => {
  expect(listKinds(entries)).toEqual(['trash', 'image', 'pdf']);
});

it('leaves entries below 1% of the quota out of the bar', () => {
  expect(listKinds(selectBarEntries(entries, 1_000))).toEqual(['trash', 'image']);
});

it('keeps the largest entry in the bar of a nearly empty cloud', () => {
  expect(listKinds(selectBarEntries(entries, 1_000_000))).toEqual(['trash']);
});
