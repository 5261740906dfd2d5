import type { TemporaryFiles } from './temporary-files';
import type { MediaLibrary } from '../../interfaces/media-library';
import { ContentError } from '../files/content-error';

/** Copies what the library shows for an asset, its edit or else its original, to a temporary file. */
export async function exportAsset(
  mediaLibrary: MediaLibrary,
  temporaryFiles: TemporaryFiles,
  assetId: string,
  signal: AbortSignal,
): Promise<string> {
  const [asset] = await mediaLibrary.getAssets([assetId]);
  const resource =
    asset?.resources.find(({ role }) => role === 'edited') ??
    asset?.resources.find(({ role }) => role === 'original');
  if (!resource) throw new ContentError('source_unavailable', `No asset with id ${assetId}`);

  const sizeBytes =
    resource.sizeBytes ?? (await mediaLibrary.hashResource(resource.id, { signal })).sizeBytes;
  return temporaryFiles.createFile(
    { name: resource.fileName, sizeBytes, signal },
    (destinationUri) =>
      mediaLibrary.copyResourceRanges(
        resource.id,
        [{ offset: 0, length: sizeBytes, destinationUri }],
        { signal },
      ),
  );
}
