import type { LibraryItem } from '../../services/viewer/viewer-item';
import type { CleanupItem } from '../../state/cleanup';
import { useOpenViewer } from '../viewer/use-open-viewer';

/** Returns a function that shows one of `items` in the viewer. Downloads are left out. */
export function useOpenAsset(items: readonly CleanupItem[]): (item: CleanupItem) => void {
  const openViewer = useOpenViewer();
  return (item) => openViewer(items.flatMap(toViewerItems), item.id);
}

function toViewerItems({ id, kind, name, localBytes }: CleanupItem): LibraryItem[] {
  if (kind === 'download') return [];
  return [{ source: 'library', id, name, sizeBytes: localBytes, mediaType: kind }];
}
