import { Directory, File, FileMode, Paths } from 'expo-file-system';

import { prepareDestination } from './prepare-destination';
import { DeviceMedia } from '../../modules/device-media/device-media';
import type { ByteRange, FileEntry, FileSystem } from '../interfaces/file-system';

export function createFileSystem(): FileSystem {
  return {
    cacheDirectoryUri: Paths.cache.uri,
    documentDirectoryUri: Paths.document.uri,
    getDiskSpace: () => DeviceMedia.getDiskSpace(),
    async getEntry(uri) {
      const entry = findEntry(uri);
      return entry && toFileEntry(entry);
    },
    async listDirectory(directoryUri) {
      const directory = new Directory(directoryUri);
      return directory.exists ? directory.list().map(toFileEntry) : [];
    },
    readBytes,
    appendBytes,
    async copyFile(sourceUri, destinationUri) {
      await new File(sourceUri).copy(prepareDestination(destinationUri), { overwrite: true });
    },
    copyFileRange: (sourceUri, range) => DeviceMedia.copyFileRange(sourceUri, range),
    async moveFile(sourceUri, destinationUri) {
      await new File(sourceUri).move(prepareDestination(destinationUri), { overwrite: true });
    },
    async deleteEntry(uri) {
      findEntry(uri)?.delete();
    },
    hashFile: (fileUri) => DeviceMedia.hashFile(fileUri),
  };
}

/** Uses a handle because `File.slice` reads the whole file into memory. */
async function readBytes(fileUri: string, range: ByteRange): Promise<Uint8Array> {
  const handle = new File(fileUri).open(FileMode.ReadOnly);
  try {
    handle.offset = range.offset;
    return handle.readBytes(range.length);
  } finally {
    handle.close();
  }
}

/** Uses a handle because an appending `File.write` crashes on iOS when the disk is full. */
async function appendBytes(fileUri: string, bytes: Uint8Array): Promise<void> {
  const file = prepareDestination(fileUri);
  if (!file.exists) file.create();
  const handle = file.open(FileMode.Append);
  try {
    handle.writeBytes(bytes);
  } finally {
    handle.close();
  }
}

function findEntry(uri: string): File | Directory | null {
  const file = new File(uri);
  if (file.exists) return file;
  const directory = new Directory(uri);
  return directory.exists ? directory : null;
}

/** A directory reports zeros, because `Directory.info` walks the whole tree to total its size. */
function toFileEntry(entry: File | Directory): FileEntry {
  const info = entry instanceof File ? entry.info() : null;
  return {
    uri: entry.uri,
    name: entry.name,
    isDirectory: entry instanceof Directory,
    sizeBytes: info?.size ?? 0,
    modifiedAt: info?.modificationTime ?? 0,
  };
}
