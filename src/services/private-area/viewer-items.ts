import { downloadLockedFile } from './locked-content';
import type { LockedItem } from './locked-item';
import type { PrivateContext } from './private-context';
import { runInTemporaryDirectory } from './transfer-run';
import type { TemporaryItem } from '../viewer/viewer-item';

export function createLockedViewerItem(context: PrivateContext, item: LockedItem): TemporaryItem {
  const { name, sizeBytes } = item.metadata;
  return {
    source: 'temporary',
    id: item.id,
    name,
    sizeBytes,
    writeContent: (destinationUri, { signal, onProgress }) =>
      runInTemporaryDirectory(context, sizeBytes, (directoryUri) =>
        downloadLockedFile(context, item, destinationUri, {
          directoryUri,
          signal,
          onProgress: (fraction) => onProgress?.(fraction * sizeBytes),
        }),
      ),
  };
}
