import { splitIntoBatches } from './batches';

/** The side, in pixels, of the grayscale square that `computePerceptualHash` takes. */
export const THUMBNAIL_SIDE_LENGTH = 24;

const BIT_COUNT = 64;
const SET_BIT_COUNT = 24;
const MAX_FREQUENCY = 7;
/** Below this standard deviation, a picture is dark or blank and its hash would describe noise. */
const MIN_CONTRAST = 6;

/** 64 bits as two signed 32-bit integers, because BigInt is slow without a JIT. */
export interface PerceptualHash {
  highBits: number;
  lowBits: number;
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
 * the frame already puts most photos more than 6 bits apart.
 *
 * Returns null for a picture with too little contrast to compare.
 */
export function computePerceptualHash(pixels: Uint8Array): PerceptualHash | null {
  const rows = subtractLineMeans(pixels);
  const variance = computeMean(rows.map((row) => multiplyVectors(row, row) / row.length));
  if (variance < MIN_CONTRAST ** 2) return null;

  const magnitudes = computeMagnitudes(rows);
  const threshold = [...magnitudes].sort((first, second) => second - first)[SET_BIT_COUNT] ?? 0;
  const packBits = (values: number[]) =>
    values.reduce((bits, value) => (bits << 1) | Number(value > threshold), 0);
  return { highBits: packBits(magnitudes.slice(0, 32)), lowBits: packBits(magnitudes.slice(32)) };
}

export function getHammingDistance(first: PerceptualHash, second: PerceptualHash): number {
  return countBits(first.highBits ^ second.highBits) + countBits(first.lowBits ^ second.lowBits);
}

function countBits(value: number): number {
  let bitCount = 0;
  for (let bits = value; bits !== 0; bits &= bits - 1) bitCount += 1;
  return bitCount;
}

/**
 * Removes what a whole row or column has in common. Otherwise a horizon or the gradient of a sky
 * would set most of the bits, and different landscapes would match.
 */
function subtractLineMeans(pixels: Uint8Array): number[][] {
  const rows = splitIntoBatches(Array.from(pixels), THUMBNAIL_SIDE_LENGTH);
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
  return spectrum.slice(0, BIT_COUNT).map(({ radius, magnitude }) => magnitude * radius);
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
