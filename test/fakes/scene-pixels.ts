/** Pseudorandom grayscale pixels. Different values of `sceneNumber` give unrelated pictures. */
export function createScenePixels(sceneNumber: number, sideLength: number): Uint8Array {
  let state = Math.imul(sceneNumber + 1, 0x9e3779b1);
  return Uint8Array.from({ length: sideLength * sideLength }, () => {
    // Marsaglia's xorshift32.
    state ^= state << 13;
    state ^= state >>> 17;
    state ^= state << 5;
    return state >>> 24;
  });
}
