import type { ContentLoader } from './content-loader';
import { canEditText, decodeTextFile, encodeTextFile, type TextFile } from './text-file';
import { type ContentOptions, createCloudItem } from './viewer-item';
import type { FileSystem } from '../../interfaces/file-system';
import { ContentError } from '../files/content-error';
import type { FileItem } from '../files/file-item';
import { convertOutcomeToError } from '../uploads/upload-outcome';
import { createFileSource } from '../uploads/upload-source';
import type { Uploader } from '../uploads/uploader';

interface SaveDependencies {
  contentLoader: ContentLoader;
  fileSystem: FileSystem;
  uploader: Uploader;
}

interface TextEdit {
  /** The version that was edited. */
  file: FileItem;
  content: TextFile;
  /** Reuse it to retry the same text, so that a lost reply does not look like a conflict. */
  uploadId: string;
}

export async function loadTextFile(
  contentLoader: ContentLoader,
  file: FileItem,
  options: ContentOptions,
): Promise<TextFile> {
  if (!canEditText(file)) throw new ContentError('unsupported_type');
  const reader = await contentLoader.openReader(createCloudItem(file), options);
  return decodeTextFile(
    await reader.readBytes({ offset: 0, length: reader.sizeBytes }, options.signal),
  );
}

/** Returns the saved file, which is a numbered sibling if someone else saved first. */
export async function saveTextFile(
  { contentLoader, fileSystem, uploader }: SaveDependencies,
  { file, content, uploadId }: TextEdit,
): Promise<FileItem> {
  const fileUri = contentLoader.temporaryFiles.createUri();
  try {
    await fileSystem.appendBytes(fileUri, encodeTextFile(content));
    const digest = await fileSystem.hashFile(fileUri);
    const replaces = { fileId: file.id, baseVersion: file.version };
    const outcome = await uploader.uploadFile({
      metadata: { id: uploadId, name: file.name, ...digest, replaces },
      source: createFileSource(fileSystem, fileUri),
      signal: new AbortController().signal,
    });

    if (outcome.status !== 'verified') throw convertOutcomeToError(outcome);
    if (!outcome.result.file) throw new Error(`Upload ${uploadId} returned no file`);
    return outcome.result.file;
  } finally {
    await fileSystem.deleteEntry(fileUri);
  }
}
