import { splitIntoBatches } from './batches';

/** The side, in pixels, of the grayscale square that `computePerceptualHash` takes. */
export const THUMBNAIL_SIDE_LENGTH = 24;

const FREQUENCY_COUNT = 64;
const STRONG_FREQUENCY_COUNT = 20;
const MAX_FREQUENCY = 7;
const BLOCKS_PER_SIDE = 8;
/** A frame with no brighter pixel shows only sensor noise. */
const MAX_BLACK_LEVEL = 24;
/** In a blank frame, noise and vignetting reach about 80. A hazy landscape has about 200. */
const MIN_STRONG_MAGNITUDE = 110;

/** Two 64-bit values, each as two signed 32-bit integers, because BigInt is slow without a JIT. */
export interface PerceptualHash {
  highBits: number;
  lowBits: number;
  layoutHighBits: number;
  layoutLowBits: number;
}

/** One complex value for each pixel of a row or column. */
interface ComplexVector {
  real: number[];
  imaginary: number[];
}

const POSITIONS = Array.from({ length: THUMBNAIL_SIDE_LENGTH }, (_, position) => position);
const BASIS_VECTORS = createBasisVectors();

/**
 * Marks the strongest of the picture's 64 lowest spatial frequencies. It uses Fourier magnitudes,
 * which do not change when the camera moves. The signs of the usual DCT hash do: a shift of 2% of
 * the frame already puts most photos more than 6 bits apart. The layout bits mark the brighter
 * blocks of the frame, which separates different scenes with the same texture.
 *
 * Returns null for a picture that is too dark or has too little detail to compare.
 */
export function computePerceptualHash(pixels: Uint8Array): PerceptualHash | null {
  if (pixels.every((pixel) => pixel <= MAX_BLACK_LEVEL)) return null;
  const rows = splitIntoBatches(Array.from(pixels), THUMBNAIL_SIDE_LENGTH);
  const magnitudes = computeMagnitudes(subtractLineMeans(rows));
  const detailCount = magnitudes.filter((value) => value >= MIN_STRONG_MAGNITUDE).length;
  if (detailCount <= STRONG_FREQUENCY_COUNT) return null;

  const blockMeans = computeBlockMeans(rows);
  const bits = markLargestValues(magnitudes, STRONG_FREQUENCY_COUNT);
  const layoutBits = markLargestValues(blockMeans, blockMeans.length / 2);
  return {
    highBits: packBits(bits.slice(0, 32)),
    lowBits: packBits(bits.slice(32)),
    layoutHighBits: packBits(layoutBits.slice(0, 32)),
    layoutLowBits: packBits(layoutBits.slice(32)),
  };
}

export function getHammingDistance(first: PerceptualHash, second: PerceptualHash): number {
  return countBits(first.highBits ^ second.highBits) + countBits(first.lowBits ^ second.lowBits);
}

export function getLayoutDistance(first: PerceptualHash, second: PerceptualHash): number {
  return (
    countBits(first.layoutHighBits ^ second.layoutHighBits) +
    countBits(first.layoutLowBits ^ second.layoutLowBits)
  );
}

function countBits(value: number): number {
  let bitCount = 0;
  for (let bits = value; bits !== 0; bits &= bits - 1) bitCount += 1;
  return bitCount;
}

function packBits(bits: readonly boolean[]): number {
  return bits.reduce((packedBits, bit) => (packedBits << 1) | Number(bit), 0);
}

function markLargestValues(values: readonly number[], markedCount: number): boolean[] {
  const threshold = [...values].sort((first, second) => second - first)[markedCount] ?? 0;
  return values.map((value) => value > threshold);
}

function computeBlockMeans(rows: number[][]): number[] {
  const bands = splitIntoBatches(POSITIONS, THUMBNAIL_SIDE_LENGTH / BLOCKS_PER_SIDE);
  return bands.flatMap((rowBand) =>
    bands.map((columnBand) =>
      computeMean(rowBand.flatMap((y) => columnBand.map((x) => rows[y]?.[x] ?? 0))),
    ),
  );
}

/**
 * Removes what a whole row or column has in common. Otherwise a horizon or the gradient of a sky
 * would set most of the bits, and different landscapes would match.
 */
function subtractLineMeans(rows: number[][]): number[][] {
  const columnMeans = POSITIONS.map((x) => computeMean(rows.map((row) => row[x] ?? 0)));
  const overallMean = computeMean(columnMeans);
  return rows.map((row) => {
    const rowOffset = computeMean(row) - overallMean;
    return row.map((pixel, x) => pixel - rowOffset - (columnMeans[x] ?? 0));
  });
}

function computeMean(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0) / values.length;
}

/** A 2D Fourier transform, first along the rows and then along the columns. */
function computeMagnitudes(rows: number[][]): number[] {
  const spectrum: { radius: number; magnitude: number }[] = [];
  // The spectrum of a real picture is symmetric about the origin, so half of it is enough.
  for (const horizontal of BASIS_VECTORS.filter(({ frequency }) => frequency > 0)) {
    const column: ComplexVector = {
      real: rows.map((row) => multiplyVectors(row, horizontal.real)),
      imaginary: rows.map((row) => multiplyVectors(row, horizontal.imaginary)),
    };
    for (const vertical of BASIS_VECTORS) {
      if (vertical.frequency === 0) continue;
      const radius = Math.sqrt(horizontal.frequency ** 2 + vertical.frequency ** 2);
      spectrum.push({ radius, magnitude: computeProductMagnitude(column, vertical) });
    }
  }
  spectrum.sort((first, second) => first.radius - second.radius);
  // In every photo the magnitude falls as 1 / radius. What remains is particular to this one.
  return spectrum.slice(0, FREQUENCY_COUNT).map(({ radius, magnitude }) => magnitude * radius);
}

function computeProductMagnitude(first: ComplexVector, second: ComplexVector): number {
  return Math.hypot(
    multiplyVectors(first.real, second.real) - multiplyVectors(first.imaginary, second.imaginary),
    multiplyVectors(first.real, second.imaginary) + multiplyVectors(first.imaginary, second.real),
  );
}

function multiplyVectors(first: ArrayLike<number>, second: ArrayLike<number>): number {
  let dotProduct = 0;
  for (let index = first.length - 1; index >= 0; index--) {
    dotProduct += (first[index] ?? 0) * (second[index] ?? 0);
  }
  return dotProduct;
}

/** A sine window fades out the edges, where content enters and leaves as the camera moves. */
function createBasisVectors(): (ComplexVector & { frequency: number })[] {
  const angles = POSITIONS.map((position) => (Math.PI * (position + 0.5)) / THUMBNAIL_SIDE_LENGTH);
  return Array.from({ length: 2 * MAX_FREQUENCY + 1 }, (_, index) => {
    const frequency = index - MAX_FREQUENCY;
    return {
      frequency,
      real: angles.map((angle) => Math.sin(angle) * Math.cos(2 * frequency * angle)),
      imaginary: angles.map((angle) => Math.sin(angle) * Math.sin(2 * frequency * angle)),
    };
  });
}
