import type { ByteRange } from '../../interfaces/file-system';

/** The server's part size, which is also the most that a direct upload accepts. */
export const PART_SIZE_BYTES = 8 * 1024 * 1024;

export interface Part extends ByteRange {
  /** Starts at 1. */
  partNumber: number;
}

export function splitIntoParts(sizeBytes: number, partSizeBytes: number): Part[] {
  return Array.from({ length: Math.ceil(sizeBytes / partSizeBytes) }, (_, index) => {
    const offset = index * partSizeBytes;
    return { partNumber: index + 1, offset, length: Math.min(partSizeBytes, sizeBytes - offset) };
  });
}

export function sumPartBytes(parts: readonly ByteRange[]): number {
  return parts.reduce((totalBytes, part) => totalBytes + part.length, 0);
}
