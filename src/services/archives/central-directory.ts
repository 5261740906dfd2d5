import { ZipRecord } from './zip-records';
import { decodeUtf8 } from '../viewer/text-file';

/** The characters of bytes 128 to 255 in IBM code page 437, the format's original encoding. */
const CP437_UPPER_HALF =
  'ÇüéâäàåçêëèïîìÄÅÉæÆôöòûùÿÖÜ¢£¥₧ƒáíóúñÑªº¿⌐¬½¼¡«»░▒▓│┤╡╢╖╕╣║╗╝╜╛┐└┴┬├─┼╞╟╚╔╩╦╠═╬╧╨╤╥╙╘╒╓╫╪┘┌█▄▌▐▀αßΓπΣσµτΦΘΩδ∞φε∩≡±≥≤⌠⌡÷≈°∙·√ⁿ²■\u00a0';

// Field offsets are those of PKWARE's APPNOTE.TXT, section 4.3.12.
const HEADER = {
  signature: 0x02014b50,
  flags: 8,
  method: 10,
  crc32: 16,
  compressedSize: 20,
  size: 24,
  nameLength: 28,
  extraLength: 30,
  commentLength: 32,
  localHeaderOffset: 42,
  length: 46,
};
const ENCRYPTED_FLAG = 1;
const ZIP64_FIELD_ID = 0x0001;
const ZIP64_PLACEHOLDER = 0xffffffff;
const UNICODE_PATH_FIELD = { id: 0x7075, path: 5 };
const EXTRA_FIELD_HEADER_LENGTH = 4;
const NO_BYTES = new Uint8Array();

export interface ZipEntry {
  /** As stored, so it may be absolute or contain `..`. Never use it as a file path. */
  path: string;
  sizeBytes: number;
  compressedSizeBytes: number;
  localHeaderOffset: number;
  compressionMethod: number;
  crc32: number;
  isEncrypted: boolean;
}

/** Ignores the end record's entry count, which some writers let wrap around at 65,536. */
export function* parseCentralDirectory(directory: ZipRecord): Generator<ZipEntry> {
  for (let offset = 0; offset < directory.bytes.length;) {
    directory.requireSignature(offset, HEADER.signature);
    const nameOffset = offset + HEADER.length;
    const name = directory.readBytes(nameOffset, directory.readUint16(offset + HEADER.nameLength));
    const extraLength = directory.readUint16(offset + HEADER.extraLength);
    const extraFields = new ZipRecord(directory.readBytes(nameOffset + name.length, extraLength));
    const widenValue = createZip64Resolver(extraFields);

    yield {
      path: decodePath(name, extraFields),
      // The ZIP64 field lists its values in the order of these three.
      sizeBytes: widenValue(directory.readUint32(offset + HEADER.size)),
      compressedSizeBytes: widenValue(directory.readUint32(offset + HEADER.compressedSize)),
      localHeaderOffset: widenValue(directory.readUint32(offset + HEADER.localHeaderOffset)),
      compressionMethod: directory.readUint16(offset + HEADER.method),
      crc32: directory.readUint32(offset + HEADER.crc32),
      isEncrypted: (directory.readUint16(offset + HEADER.flags) & ENCRYPTED_FLAG) !== 0,
    };
    offset =
      nameOffset + name.length + extraLength + directory.readUint16(offset + HEADER.commentLength);
  }
}

/** Returns a function that replaces each placeholder with the next value of the ZIP64 field. */
function createZip64Resolver(extraFields: ZipRecord): (value: number) => number {
  let valueIndex = 0;
  return (value) => {
    if (value !== ZIP64_PLACEHOLDER) return value;
    return new ZipRecord(findExtraField(extraFields, ZIP64_FIELD_ID)).readUint64(8 * valueIndex++);
  };
}

function findExtraField(extraFields: ZipRecord, fieldId: number): Uint8Array {
  for (let offset = 0; offset + EXTRA_FIELD_HEADER_LENGTH <= extraFields.bytes.length;) {
    const dataOffset = offset + EXTRA_FIELD_HEADER_LENGTH;
    const length = extraFields.readUint16(offset + 2);
    if (extraFields.readUint16(offset) === fieldId) {
      return extraFields.readBytes(dataOffset, length);
    }
    offset = dataOffset + length;
  }
  return NO_BYTES;
}

/** Disregards the UTF-8 flag, because macOS writes UTF-8 names without setting it. */
function decodePath(name: Uint8Array, extraFields: ZipRecord): string {
  const unicodeField = findExtraField(extraFields, UNICODE_PATH_FIELD.id);
  const bytes = unicodeField.length > 0 ? unicodeField.subarray(UNICODE_PATH_FIELD.path) : name;
  return decodeUtf8(bytes) ?? Array.from(name, decodeCp437Byte).join('');
}

function decodeCp437Byte(byte: number): string {
  return byte < 128 ? String.fromCharCode(byte) : CP437_UPPER_HALF.charAt(byte - 128);
}
