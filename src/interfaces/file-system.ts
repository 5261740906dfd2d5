export interface FileDigest {
  /** Lowercase hexadecimal. */
  sha256: string;
  sizeBytes: number;
}

export interface ByteRange {
  offset: number;
  length: number;
}

export interface RangeCopy extends ByteRange {
  destinationUri: string;
  /** Adds the range to the end of the destination, instead of replacing the destination. */
  append?: boolean;
}

export interface FileEntry {
  uri: string;
  name: string;
  isDirectory: boolean;
  /** 0 for a directory. */
  sizeBytes: number;
  /** Unix time in milliseconds; 0 for a directory. */
  modifiedAt: number;
}

export interface DiskSpace {
  totalBytes: number;
  freeBytes: number;
}

/** Every write creates the missing parent directories. Directory URIs end with a slash. */
export interface FileSystem {
  /** The system may empty it when space is low. */
  readonly cacheDirectoryUri: string;
  /** Persistent. iOS moves it on an app update, so store paths relative to it. */
  readonly documentDirectoryUri: string;
  getDiskSpace(): Promise<DiskSpace>;
  getEntry(uri: string): Promise<FileEntry | null>;
  /** Returns no entries for a missing directory. */
  listDirectory(directoryUri: string): Promise<FileEntry[]>;
  /** Returns fewer than `range.length` bytes only at the end of the file. */
  readBytes(fileUri: string, range: ByteRange): Promise<Uint8Array>;
  /** Creates the file if it is missing. */
  appendBytes(fileUri: string, bytes: Uint8Array): Promise<void>;
  /** Replaces the destination. The source may be a picked `content://` URI. */
  copyFile(sourceUri: string, destinationUri: string): Promise<void>;
  /** Runs off the JavaScript thread. Rejects if the source ends before the range does. */
  copyFileRange(sourceUri: string, range: RangeCopy): Promise<void>;
  /** Replaces the destination. */
  moveFile(sourceUri: string, destinationUri: string): Promise<void>;
  /** Deletes a file or a directory tree. A missing entry is not an error. */
  deleteEntry(uri: string): Promise<void>;
  /** Streams the file through SHA-256 off the JavaScript thread. */
  hashFile(fileUri: string): Promise<FileDigest>;
}
