import {
  computePerceptualHash,
  getHammingDistance,
  getLayoutDistance,
  THUMBNAIL_SIDE_LENGTH,
} from './perceptual-hash';
import { createScenePixels } from '../../test/fakes/scene-pixels';

const SCENE = createScenePixels(1, THUMBNAIL_SIDE_LENGTH);

function measureDistance(pixels) {
  return getHammingDistance(computePerceptualHash(SCENE), computePerceptualHash(pixels));
}

/** A blank wall that darkens toward the corners. */
function computeVignettePixel(index) {
  const x = (index % THUMBNAIL_SIDE_LENGTH) / THUMBNAIL_SIDE_LENGTH;
  const y = Math.floor(index / THUMBNAIL_SIDE_LENGTH) / THUMBNAIL_SIDE_LENGTH;
  return 250 / (1 + (x - 0.2) ** 2 + (y - 0.2) ** 2) ** 2;
}

it('is close after a change of exposure', () => {
  expect(measureDistance(SCENE.map((pixel) => 40 + 0.7 * pixel))).toBeLessThanOrEqual(2);
});

it('is close after a shift by one row, which is 4% of the frame', () => {
  const shifted = SCENE.map((_, index) => SCENE[(index + THUMBNAIL_SIDE_LENGTH) % SCENE.length]);

  expect(measureDistance(shifted)).toBeLessThanOrEqual(6);
});

it('is far for another scene', () => {
  expect(measureDistance(createScenePixels(2, THUMBNAIL_SIDE_LENGTH))).toBeGreaterThan(12);
});

it('has another layout for a negative, which has the same texture', () => {
  const negativeHash = computePerceptualHash(SCENE.map((pixel) => 255 - pixel));

  expect(getLayoutDistance(computePerceptualHash(SCENE), negativeHash)).toBeGreaterThan(32);
});

it('is far for two scenes with the same horizon', () => {
  const [first, second] = [1, 2].map((sceneNumber) =>
    createScenePixels(sceneNumber, THUMBNAIL_SIDE_LENGTH).map(
      (pixel, index) => pixel / 8 + (index < SCENE.length / 2 ? 220 : 0),
    ),
  );

  const distance = getHammingDistance(computePerceptualHash(first), computePerceptualHash(second));

  expect(distance).toBeGreaterThan(12);
});

it.each([
  { name: 'blank', pixels: SCENE.map(() => 255) },
  { name: 'vignetted', pixels: SCENE.map((_, index) => computeVignettePixel(index)) },
  { name: 'dark and noisy', pixels: SCENE.map((pixel) => pixel / 16) },
])('has no hash for a $name frame', ({ pixels }) => {
  expect(computePerceptualHash(pixels)).toBeNull();
});

it('counts the sign bits of both halves in the distance', () => {
  expect(getHammingDistance({ highBits: -1, lowBits: -1 }, { highBits: 0, lowBits: 0 })).toBe(64);
});
