import type { ByteRange } from '../../interfaces/file-system';
import { ContentError } from '../files/content-error';
import type { ByteReader } from '../viewer/byte-reader';

/** Little-endian fields of a ZIP record. Reading past its end means that the archive is damaged. */
export class ZipRecord {
  private readonly view: DataView;

  constructor(readonly bytes: Uint8Array) {
    this.view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  }

  readUint16(offset: number): number {
    requireRange(offset, 2, this.bytes.length);
    return this.view.getUint16(offset, true);
  }

  readUint32(offset: number): number {
    requireRange(offset, 4, this.bytes.length);
    return this.view.getUint32(offset, true);
  }

  readUint64(offset: number): number {
    return this.readUint32(offset) + this.readUint32(offset + 4) * 2 ** 32;
  }

  readBytes(offset: number, length: number): Uint8Array {
    requireRange(offset, length, this.bytes.length);
    return this.bytes.subarray(offset, offset + length);
  }

  requireSignature(offset: number, signature: number): void {
    if (this.readUint32(offset) !== signature) {
      throw new ContentError('damaged_file', `Expected signature 0x${signature.toString(16)}`);
    }
  }
}

export async function readZipRecord(
  reader: ByteReader,
  range: ByteRange,
  signal: AbortSignal,
): Promise<ZipRecord> {
  requireRange(range.offset, range.length, reader.sizeBytes);
  return new ZipRecord(await reader.readBytes(range, signal));
}

function requireRange(offset: number, length: number, sizeBytes: number): void {
  if (offset + length > sizeBytes) {
    throw new ContentError(
      'damaged_file',
      `${length} bytes at offset ${offset} exceed the size ${sizeBytes}`,
    );
  }
}
