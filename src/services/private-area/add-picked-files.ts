import { storeLockedFile } from './locked-content';
import { PrivateAreaError } from './private-area-error';
import type { PrivateContext } from './private-context';
import {
  type FileOptions,
  runTransfers,
  type TransferFailure,
  type TransferOptions,
} from './transfer-run';
import type { PickedFile } from '../../interfaces/file-picker';
import { sanitizeFileName } from '../downloads/local-file-name';
import { getExtension, getFileFormat } from '../viewer/file-format';

/** Uploads files of the phone straight into the private area. No plaintext reaches the server. */
export async function addPickedFiles(
  context: PrivateContext,
  pickedFiles: readonly PickedFile[],
  parentId: string | null,
  options: TransferOptions,
): Promise<TransferFailure[]> {
  const { fileSystem } = context.adapters;
  const directoryUri = `${context.temporaryFiles.createUri()}/`;

  /** The picker's own copies move to where a lock or the next launch deletes them. */
  async function adoptPickerCopy(file: PickedFile, index: number): Promise<PickedFile> {
    if (!file.isTemporary) return file;
    await fileSystem.moveFile(file.uri, directoryUri + index);
    return { ...file, uri: directoryUri + index };
  }

  try {
    const files = await Promise.all(pickedFiles.map(adoptPickerCopy));
    const transfers = files.map((file) => ({
      ...file,
      transferFile: (fileOptions: FileOptions) =>
        addPickedFile(context, file, parentId, fileOptions),
    }));
    return await runTransfers(context, transfers, options);
  } finally {
    await fileSystem.deleteEntry(directoryUri);
  }
}

async function addPickedFile(
  context: PrivateContext,
  file: PickedFile,
  parentId: string | null,
  options: FileOptions,
): Promise<void> {
  const { fileSystem } = context.adapters;
  // iOS chooses a video decoder by the extension.
  const plaintextUri = `${options.directoryUri}plaintext.${getExtension(file.name)}`;
  try {
    // A picked `content://` URI may not be seekable.
    if (file.isTemporary) await fileSystem.moveFile(file.uri, plaintextUri);
    else await fileSystem.copyFile(file.uri, plaintextUri);
  } catch (error) {
    throw new PrivateAreaError('source_unreadable', 'Copying a picked file failed', {
      cause: error,
    });
  }

  const format = getFileFormat(file.name);
  const thumbnailSource =
    format === 'image' || format === 'video' ? { fileUri: plaintextUri, format } : null;
  const digest = await fileSystem.hashFile(plaintextUri);
  const metadata = { ...digest, name: sanitizeFileName(file.name), mimeType: file.mimeType };
  await storeLockedFile(context, { plaintextUri, parentId, metadata, thumbnailSource }, options);
}
