import { crc32, deflateRawSync } from 'node:zlib';

import type { ByteReader } from '../../src/services/viewer/byte-reader';

const ZIP64_PLACEHOLDER = 0xffffffff;
const DATA_DESCRIPTOR_FLAG = 8;

interface EntryFields {
  name: string | Buffer;
  content?: string | Uint8Array;
  /** 0 stores and 8 deflates. */
  method?: number;
  isEncrypted?: boolean;
  hasDataDescriptor?: boolean;
  declaredSizeBytes?: number;
  declaredCrc32?: number;
  extraField?: Buffer;
}

/** Writes the format directly, so that a test can make it inconsistent. */
export function createZip(entries: EntryFields[], { isZip64 = false } = {}): Buffer {
  const bodies: Buffer[] = [];
  const headers: Buffer[] = [];
  let offset = 0;
  for (const entry of entries) {
    const { body, header } = encodeEntry(entry, offset, isZip64);
    bodies.push(body);
    headers.push(header);
    offset += body.length;
  }
  const directory = Buffer.concat(headers);
  const endRecords = encodeEndRecords(entries.length, directory.length, offset, isZip64);
  return Buffer.concat([...bodies, directory, ...endRecords]);
}

export function createMemoryReader(bytes: Uint8Array): ByteReader & { readByteCount: number } {
  return {
    sizeBytes: bytes.length,
    readByteCount: 0,
    async readBytes({ offset, length }) {
      this.readByteCount += length;
      return bytes.subarray(offset, offset + length);
    },
  };
}

function encodeEntry(entry: EntryFields, offset: number, isZip64: boolean) {
  const { content = '', method = 8, hasDataDescriptor } = entry;
  const name = Buffer.from(entry.name);
  const bytes = typeof content === 'string' ? Buffer.from(content) : content;
  const data = method === 8 ? deflateRawSync(bytes) : bytes;
  const size = entry.declaredSizeBytes ?? bytes.length;
  const checksum = entry.declaredCrc32 ?? crc32(bytes);
  const flags = Number(entry.isEncrypted ?? 0) | (hasDataDescriptor ? DATA_DESCRIPTOR_FLAG : 0);
  const prefix = encodeIntegers(2, [20, flags, method, 0, 0]);
  const descriptor = encodeIntegers(4, [checksum, data.length, size]);
  const narrowValue = (value: number) => (isZip64 ? ZIP64_PLACEHOLDER : value);
  const extraField = isZip64
    ? Buffer.concat([encodeIntegers(2, [1, 24]), encodeIntegers(8, [size, data.length, offset])])
    : (entry.extraField ?? Buffer.alloc(0));

  return {
    body: Buffer.concat([
      Buffer.from('PK\x03\x04'),
      prefix,
      hasDataDescriptor ? Buffer.alloc(descriptor.length) : descriptor,
      encodeIntegers(2, [name.length, 0]),
      name,
      data,
      ...(hasDataDescriptor ? [Buffer.from('PK\x07\x08'), descriptor] : []),
    ]),
    header: Buffer.concat([
      Buffer.from('PK\x01\x02\x14\x00'),
      prefix,
      encodeIntegers(4, [checksum, narrowValue(data.length), narrowValue(size)]),
      encodeIntegers(2, [name.length, extraField.length, 0, 0, 0]),
      encodeIntegers(4, [0, narrowValue(offset)]),
      name,
      extraField,
    ]),
  };
}

function encodeEndRecords(count: number, size: number, offset: number, isZip64: boolean): Buffer[] {
  const endRecord = [
    Buffer.from('PK\x05\x06'),
    encodeIntegers(2, [0, 0, count, count]),
    encodeIntegers(4, isZip64 ? [ZIP64_PLACEHOLDER, ZIP64_PLACEHOLDER] : [size, offset]),
    encodeIntegers(2, [0]),
  ];
  if (!isZip64) return endRecord;
  return [
    Buffer.from('PK\x06\x06'),
    encodeIntegers(8, [44]),
    encodeIntegers(2, [45, 45]),
    encodeIntegers(8, [0, count, count, size, offset]),
    Buffer.from('PK\x06\x07\0\0\0\0'),
    encodeIntegers(8, [offset + size]),
    encodeIntegers(4, [1]),
    ...endRecord,
  ];
}

/** Little-endian, truncated to `byteCount` bytes each. */
function encodeIntegers(byteCount: number, values: number[]): Buffer {
  const bytes = Buffer.alloc(byteCount * values.length);
  for (let index = 0; index < bytes.length; index += 1) {
    bytes[index] = Number(values[Math.floor(index / byteCount)]) / 256 ** (index % byteCount);
  }
  return bytes;
}
