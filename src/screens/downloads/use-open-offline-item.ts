import { useMainNavigation } from '../../navigation/use-main-navigation';
import type { FileItem } from '../../services/files/file-item';
import { createCloudItem } from '../../services/viewer/viewer-item';
import { useOpenViewer } from '../viewer/use-open-viewer';

export function useOpenOfflineItem(siblings: readonly FileItem[]): (item: FileItem) => void {
  const navigation = useMainNavigation();
  const openViewer = useOpenViewer();
  return ({ id, kind, name }) => {
    if (kind === 'folder') navigation.push('OfflineFolder', { folderId: id, name });
    else openViewer(siblings.filter((item) => item.kind === 'file').map(createCloudItem), id);
  };
}
