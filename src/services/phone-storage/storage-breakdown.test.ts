import { buildBreakdown } from './storage-breakdown';

const GRANTED = { access: 'granted', entries: [{ id: 'entry', name: 'Entry', sizeBytes: 10 }] };

function createBreakdown(listings = {}, diskSpace = { totalBytes: 1_000, freeBytes: 400 }) {
  return buildBreakdown({
    diskSpace,
    libraryTotals: {
      photo: { assetCount: 2, sizeBytes: 100 },
      video: { assetCount: 1, sizeBytes: 200 },
    },
    listings: { apps: GRANTED, audio: GRANTED, downloads: GRANTED, ...listings },
  });
}

it('attributes the remainder to the system when every category is measured', () => {
  expect(createBreakdown().remainder).toEqual({ kind: 'system', sizeBytes: 270 });
});

it('gives no figure for a category without access', () => {
  const { categories, remainder } = createBreakdown({ apps: { access: 'denied', entries: [] } });

  expect(categories).toContainEqual({ category: 'apps', totals: null });
  expect(remainder).toEqual({ kind: 'unmeasured', sizeBytes: 280 });
});

it('leaves the categories that the platform hides in the remainder', () => {
  const hidden = { access: 'unavailable', entries: [] };

  const { categories, remainder } = createBreakdown({ apps: hidden, audio: hidden });

  expect(categories.map(({ category }) => category)).toEqual(['photos', 'videos', 'downloads']);
  expect(remainder).toEqual({ kind: 'hidden', sizeBytes: 290 });
});

it('has no negative remainder when media on a memory card exceeds the used space', () => {
  expect(createBreakdown({}, { totalBytes: 1_000, freeBytes: 900 }).remainder.sizeBytes).toBe(0);
});
