import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NewFolderDialog } from './actions/NewFolderDialog';
import { useFileActions } from './actions/use-file-actions';
import { EmptyFolder } from './EmptyFolder';
import { FolderHeader } from './FolderHeader';
import { FolderItems } from './FolderItems';
import { MissingFolder } from './MissingFolder';
import { RefusalBanner } from './RefusalBanner';
import { SelectionBar } from './SelectionBar';
import { useCurrentFolder, useRouteNameSync } from './use-folder-navigation';
import { hasErrorCode } from '../../api/errors';
import { ADD_BUTTON_CLEARANCE, AddButton } from '../../components/AddButton';
import { useFloatingBarClearance } from '../../components/FloatingBar';
import { Screen } from '../../components/Screen';
import type { FilesScreenProps } from '../../navigation/routes';
import { useIsOnline } from '../../state/device';
import { useFolderItemsQuery } from '../../state/files';
import { BANNER_STYLE } from '../common/banner-style';
import { ItemSelectionHeader } from '../common/ItemSelectionHeader';
import { QuotaBanner } from '../common/QuotaBanner';
import { StaleDataBanner } from '../common/StaleDataBanner';
import { useItemSelection } from '../common/use-item-selection';
import { SearchMode } from '../search/SearchMode';
import { SharedFolderBar } from '../sharing/SharedFolderBar';
import { AddMenu } from '../transfers/AddMenu';
import { UploadCard, useUploadCardClearance } from '../transfers/UploadCard';

export function FolderScreen({ navigation }: FilesScreenProps<'Folder'>): ReactNode {
  const { t } = useTranslation('files');
  const [isSearching, setIsSearching] = useState(false);
  const [isAddMenuVisible, setIsAddMenuVisible] = useState(false);
  const [isCreatingFolder, setIsCreatingFolder] = useState(false);
  const barClearance = useFloatingBarClearance();
  const addControlsClearance = ADD_BUTTON_CLEARANCE + useUploadCardClearance();
  const isOnline = useIsOnline();
  const folder = useCurrentFolder();
  const itemsQuery = useFolderItemsQuery(folder.id);
  const selection = useItemSelection(itemsQuery);
  const fileActions = useFileActions({
    onDone: selection.stop,
    onDeleted(items) {
      if (items.some(({ id }) => id === folder.id)) navigation.goBack();
    },
  });
  useRouteNameSync(folder.name);

  if (isSearching) return <SearchMode onClose={() => setIsSearching(false)} />;
  if (hasErrorCode(itemsQuery.error, 'not_found')) return <MissingFolder />;

  const isRoot = folder.id === null;
  const openAddMenu = folder.role === 'viewer' ? undefined : () => setIsAddMenuVisible(true);
  const header = selection.isActive ? (
    <ItemSelectionHeader selection={selection} />
  ) : (
    <FolderHeader
      folder={folder}
      hasItems={Boolean(itemsQuery.data?.length)}
      onSelect={selection.start}
      onSearch={() => setIsSearching(true)}
      onOpenMenu={(item) => fileActions.showMenu([item])}
    />
  );

  return (
    <Screen header={header}>
      {folder.item && <SharedFolderBar folder={folder.item} />}
      <RefusalBanner style={BANNER_STYLE} />
      <StaleDataBanner query={itemsQuery} style={BANNER_STYLE} />
      {folder.role === 'owner' && isOnline && <QuotaBanner style={BANNER_STYLE} />}
      <FolderItems
        query={itemsQuery}
        selection={selection}
        fileActions={fileActions}
        hasRecentStrip={isRoot && !selection.isActive}
        emptyState={<EmptyFolder isRoot={isRoot} onUpload={openAddMenu} />}
        bottomClearance={selection.isActive ? barClearance : addControlsClearance}
      />
      {selection.isActive && <SelectionBar items={selection.items} fileActions={fileActions} />}
      {!selection.isActive && openAddMenu && <AddButton label={t('add')} onPress={openAddMenu} />}
      {!selection.isActive && <UploadCard bottomClearance={ADD_BUTTON_CLEARANCE} />}
      <AddMenu
        folderId={folder.id}
        isVisible={isAddMenuVisible}
        onClose={() => setIsAddMenuVisible(false)}
        onNewFolder={() => setIsCreatingFolder(true)}
      />
      <NewFolderDialog
        parent={folder}
        isVisible={isCreatingFolder}
        onClose={() => setIsCreatingFolder(false)}
      />
      {fileActions.overlays}
    </Screen>
  );
}
