import { groupSimilarPhotos } from './similar-groups';

function createPhoto(id, fields = {}) {
  return {
    id,
    capturedAt: 0,
    pixelCount: 100,
    isFavorite: 0,
    sizeBytes: 100,
    highBits: 0,
    lowBits: 0,
    layoutHighBits: 0,
    layoutLowBits: 0,
    ...fields,
  };
}

it('does not group equal textures in different layouts', () => {
  const photos = [createPhoto('a'), createPhoto('b', { layoutLowBits: -1 })];

  expect(groupSimilarPhotos(photos)).toEqual([]);
});

it.each([
  { distance: 6, expectedCount: 2 },
  { distance: 7, expectedCount: 0 },
])('groups $expectedCount photos at distance $distance', ({ distance, expectedCount }) => {
  const photos = [createPhoto('a'), createPhoto('b', { lowBits: 2 ** distance - 1 })];

  expect(groupSimilarPhotos(photos)).toHaveLength(expectedCount);
});

it.each([
  { measure: 'distance', near: { lowBits: 0xf }, far: { lowBits: 0xff } },
  { measure: 'time', near: { capturedAt: 40_000 }, far: { capturedAt: 80_000 } },
])('does not chain by $measure', ({ near, far }) => {
  const photos = [
    createPhoto('best', { pixelCount: 200 }),
    createPhoto('near', near),
    createPhoto('far', far),
  ];

  expect(groupSimilarPhotos(photos).map(({ assetId }) => assetId)).toEqual(['best', 'near']);
});

it.each([
  { rule: 'resolution over favorite', best: { pixelCount: 200 }, other: { isFavorite: 1 } },
  { rule: 'favorite over size', best: { isFavorite: 1 }, other: { sizeBytes: 200 } },
  { rule: 'the larger file', best: { sizeBytes: 200 }, other: {} },
])('prefers $rule for the shot to keep', ({ best, other }) => {
  const [member] = groupSimilarPhotos([createPhoto('other', other), createPhoto('best', best)]);

  expect(member.referenceId).toBe('best');
});
