import { storeLockedFile } from './locked-content';
import type { ItemMetadata } from './locked-item';
import { PrivateAreaError } from './private-area-error';
import type { PrivateContext } from './private-context';
import {
  type FileOptions,
  runTransfers,
  type TransferFailure,
  type TransferOptions,
} from './transfer-run';
import type { PickedFile } from '../../interfaces/file-picker';
import { getExtension, getFileFormat } from '../files/file-format';
import { sanitizeFileName } from '../files/sanitize-name';

type PreparedFile = PickedFile & Pick<ItemMetadata, 'media'>;

/** Uploads files of the phone straight into the private area. No plaintext reaches the server. */
export async function addPickedFiles(
  context: PrivateContext,
  pickedFiles: readonly PickedFile[],
  parentId: string | null,
  options: TransferOptions,
): Promise<TransferFailure[]> {
  const { fileSystem } = context.adapters;
  const directoryUri = `${context.temporaryFiles.createUri()}/`;
  const adoptedUris = new Map<string, string>();
  const resolveUri = (uri: string) => adoptedUris.get(uri) ?? uri;

  async function prepareFile({ stillUri, ...file }: PickedFile): Promise<PreparedFile> {
    const still = stillUri ? await fileSystem.hashFile(resolveUri(stillUri)) : undefined;
    return { ...file, uri: resolveUri(file.uri), media: still && { stillSha256: still.sha256 } };
  }

  try {
    // The picker's own copies move to where a lock or the next launch deletes them.
    for (const { uri } of pickedFiles.filter(({ isTemporary }) => isTemporary)) {
      adoptedUris.set(uri, directoryUri + adoptedUris.size);
      await fileSystem.moveFile(uri, resolveUri(uri));
    }
    const files = await Promise.all(pickedFiles.map(prepareFile));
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
  file: PreparedFile,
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
  const { mimeType, media } = file;
  const metadata = { ...digest, name: sanitizeFileName(file.name), mimeType, media };
  await storeLockedFile(context, { plaintextUri, parentId, metadata, thumbnailSource }, options);
}
