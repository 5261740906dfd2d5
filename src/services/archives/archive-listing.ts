import { extractEntry } from './extract-entry';
import type { ArchiveDirectory, ArchiveFile } from './read-archive';
import type { FileSystem } from '../../interfaces/file-system';
import type { ByteReader } from '../viewer/byte-reader';
import type { TemporaryItem } from '../viewer/viewer-item';

/** A longer list keeps the archive's order, since sorting it would hold the JavaScript thread. */
const MAX_SORTED_COUNT = 3_000;
const SORT_KEY_DIGIT_COUNT = 12;

export type ArchiveChild = ArchiveDirectory | ArchiveFile;
export type EntryItem = TemporaryItem & ArchiveFile;

export function isArchiveFile(child: ArchiveChild): child is ArchiveFile {
  return 'entry' in child;
}

/** Directories come first, and "page 2" comes before "page 10". */
export function listChildren({ directories, files }: ArchiveDirectory): ArchiveChild[] {
  return sortByName<ArchiveChild>([...directories.values()]).concat(sortByName(files));
}

export function createEntryItem(
  { id, name, entry }: ArchiveFile,
  reader: ByteReader,
  fileSystem: FileSystem,
): EntryItem {
  return {
    source: 'temporary',
    id,
    name,
    entry,
    sizeBytes: entry.sizeBytes,
    writeContent: (destinationUri, options) =>
      extractEntry(reader, entry, {
        ...options,
        writeChunk: (chunk) => fileSystem.appendBytes(destinationUri, chunk),
      }),
  };
}

function sortByName<Child extends ArchiveChild>(children: Child[]): Child[] {
  if (children.length > MAX_SORTED_COUNT) return children;
  return children
    .map((child) => ({ child, key: createSortKey(child.name) }))
    .sort((left, right) => Number(left.key > right.key) - Number(left.key < right.key))
    .map(({ child }) => child);
}

function createSortKey(name: string): string {
  return name
    .normalize('NFD')
    .toLowerCase()
    .replace(/\d+/g, (digits) => digits.padStart(SORT_KEY_DIGIT_COUNT, '0'));
}
