import { parseCentralDirectory, type ZipEntry } from './central-directory';
import { locateCentralDirectory } from './locate-central-directory';
import { readZipRecord } from './zip-records';
import { yieldToEventLoop } from '../../lib/delay';
import { ContentError } from '../files/content-error';
import type { ByteReader } from '../viewer/byte-reader';

const MAX_ENTRY_COUNT = 100_000;
const MAX_DIRECTORY_BYTES = 40_000_000;
const ENTRIES_PER_TASK = 500;
/** Where macOS stores each file's resource fork. */
const MACOS_METADATA_DIRECTORY = '__MACOSX';
/** Some Windows tools separate with backslashes. */
const PATH_SEPARATOR = /[/\\]/;
const IGNORED_SEGMENTS = ['', '.', '..'];

export interface ArchiveFile {
  /** Unique in the archive, unlike the entry's path. */
  id: string;
  name: string;
  entry: ZipEntry;
}

export interface ArchiveDirectory {
  name: string;
  directories: Map<string, ArchiveDirectory>;
  files: ArchiveFile[];
}

/** Returns the root of a ZIP archive's tree. It reads only the central directory. */
export async function readArchive(
  reader: ByteReader,
  signal: AbortSignal,
): Promise<ArchiveDirectory> {
  const range = await locateCentralDirectory(reader, signal);
  if (range.length > MAX_DIRECTORY_BYTES) {
    const failure = range.length > reader.sizeBytes ? 'damaged_file' : 'too_many_entries';
    throw new ContentError(failure, `The central directory has ${range.length} bytes`);
  }

  const tree = new ArchiveTree();
  for (const entry of parseCentralDirectory(await readZipRecord(reader, range, signal))) {
    tree.addEntry(entry);
    if (tree.entryCount % ENTRIES_PER_TASK === 0) await yieldToEventLoop(signal);
  }
  return tree.root;
}

class ArchiveTree {
  readonly root = createDirectory('');
  entryCount = 0;
  private directoryCount = 0;

  addEntry(entry: ZipEntry): void {
    this.entryCount += 1;
    if (Math.max(this.entryCount, this.directoryCount) > MAX_ENTRY_COUNT) {
      throw new ContentError('too_many_entries', `More than ${MAX_ENTRY_COUNT} entries`);
    }

    const storedSegments = entry.path.split(PATH_SEPARATOR);
    const segments = storedSegments.filter((segment) => !IGNORED_SEGMENTS.includes(segment));
    if (segments[0] === MACOS_METADATA_DIRECTORY) return;
    const isDirectory = storedSegments.at(-1) === '';
    const name = isDirectory ? undefined : segments.pop();
    const directory = segments.reduce(
      (parent, segment) => this.ensureDirectory(parent, segment),
      this.root,
    );
    if (name !== undefined) directory.files.push({ id: String(this.entryCount), name, entry });
  }

  private ensureDirectory(parent: ArchiveDirectory, name: string): ArchiveDirectory {
    let directory = parent.directories.get(name);
    if (!directory) {
      directory = createDirectory(name);
      parent.directories.set(name, directory);
      this.directoryCount += 1;
    }
    return directory;
  }
}

function createDirectory(name: string): ArchiveDirectory {
  return { name, directories: new Map(), files: [] };
}
