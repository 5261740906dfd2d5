import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import type { PickedFolder } from './FolderPicker';
import type { Schemas } from '../../api/types';
import type { FilesScreenProps, FolderParams } from '../../navigation/routes';
import type { FileItem } from '../../services/files/file-item';
import { createCloudItem } from '../../services/viewer/viewer-item';
import { usePendingName } from '../../state/file-mutations';
import { useFolderDetailsQuery } from '../../state/files';
import { useOpenViewer } from '../viewer/use-open-viewer';

type ScreenProps = FilesScreenProps<'Folder'>;

export interface CurrentFolder extends PickedFolder {
  /** Outermost first, without the root. */
  ancestors: Schemas['Breadcrumb'][];
  /** Undefined for the root, and until the details have loaded. */
  item: FileItem | undefined;
}

/** The folder of the enclosing Folder screen. */
export function useCurrentFolder(): CurrentFolder {
  const { t } = useTranslation('files');
  const { params } = useRoute<ScreenProps['route']>();
  const id = params?.folderId ?? null;
  const { data: details } = useFolderDetailsQuery(id);
  const pendingName = usePendingName(id);
  if (!params) return { id, name: t('title'), role: 'owner', ancestors: [], item: undefined };

  const { name: knownName, role = 'viewer', ancestors = [] } = details ?? params;
  const name = pendingName ?? knownName;
  return { id, name, role, ancestors, item: details && { ...details, name } };
}

/** Updates the enclosing Folder route after a rename, because back links read its `name`. */
export function useRouteNameSync(name: string): void {
  const navigation = useNavigation<ScreenProps['navigation']>();
  const { params } = useRoute<ScreenProps['route']>();
  useEffect(() => {
    if (params && params.name !== name) navigation.setParams({ name });
  }, [navigation, params, name]);
}

/** Returns a function that pushes a folder, or shows a file with the other files of `siblings`. */
export function useOpenItem(): (item: FileItem, siblings: readonly FileItem[]) => void {
  const navigation = useNavigation<ScreenProps['navigation']>();
  const openViewer = useOpenViewer();
  const parent = useCurrentFolder();

  return ({ id, name, role, kind, parentId }, siblings) => {
    if (kind === 'file') {
      openViewer(siblings.filter((item) => item.kind === 'file').map(createCloudItem), id);
      return;
    }
    const isChild = parentId !== null && parentId === parent.id;
    const ancestors = isChild ? [...parent.ancestors, { id: parentId, name: parent.name }] : [];
    navigation.push('Folder', { folderId: id, name, role, ancestors });
  };
}

interface FolderStack {
  /** The title of the stack's first screen: Files, or Shared. */
  rootName: string;
  /** Returns to the ancestor if it is in the stack, and pushes it otherwise. */
  openAncestor: (ancestor: Schemas['Breadcrumb'] | undefined) => void;
}

export function useFolderStack(): FolderStack {
  const { t } = useTranslation('files');
  const navigation = useNavigation<ScreenProps['navigation']>();
  const { key } = useRoute();
  const routes = useNavigationState((state) => state.routes);
  const folders = routes.map(({ params }) => params as FolderParams | undefined);
  const currentIndex = routes.findIndex((route) => route.key === key);
  const rootName = routes[0]?.name === 'Folder' ? t('title') : t('sharedTitle');

  return {
    rootName,
    openAncestor(ancestor) {
      const index = folders.findIndex((folder) => folder?.folderId === ancestor?.id);
      if (index >= 0) navigation.pop(currentIndex - index);
      else navigation.push('Folder', ancestor && { folderId: ancestor.id, name: ancestor.name });
    },
  };
}
