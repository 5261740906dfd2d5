import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { InterruptedBanner } from './InterruptedBanner';
import { LockedAddMenu } from './LockedAddMenu';
import { LockedFolderHeader } from './LockedFolderHeader';
import { LockedItemList } from './LockedItemList';
import { useLockedItemActions } from './use-locked-item-actions';
import { ActionSheet, type SheetAction } from '../../components/ActionSheet';
import { ADD_BUTTON_CLEARANCE, AddButton } from '../../components/AddButton';
import { EmptyState } from '../../components/EmptyState';
import { FloatingBar } from '../../components/FloatingBar';
import { Screen } from '../../components/Screen';
import type { PrivateScreenProps } from '../../navigation/private-routes';
import type { LockedItem } from '../../services/private-area/locked-item';
import { useLockedFolderQuery } from '../../state/locked-items';
import { BANNER_STYLE } from '../common/banner-style';
import { ItemSelectionHeader } from '../common/ItemSelectionHeader';
import { QuotaBanner } from '../common/QuotaBanner';
import { useItemSelection } from '../common/use-item-selection';

export function LockedFolderScreen({
  navigation,
  route: { params },
}: PrivateScreenProps<'LockedFolder'>): ReactNode {
  const { t } = useTranslation(['privateArea', 'files']);
  const folderId = params?.folderId ?? null;
  const title = params?.name ?? t('title');
  const query = useLockedFolderQuery(folderId);
  const items = query.data ?? [];
  const selection = useItemSelection(query);
  const itemActions = useLockedItemActions(items, selection.stop);
  const [visibleMenu, setVisibleMenu] = useState<'add' | 'area' | null>(null);
  const closeMenu = () => setVisibleMenu(null);

  function openItem({ id, kind, metadata: { name } }: LockedItem) {
    if (kind === 'folder') navigation.push('LockedFolder', { folderId: id, name });
    else navigation.navigate('LockedViewer', { folderId, itemId: id });
  }

  const areaActions: SheetAction[] = [
    {
      icon: 'trash-outline',
      label: t('trash.title'),
      onPress: () => navigation.navigate('LockedTrash'),
    },
    {
      icon: 'key-outline',
      label: t('change.title'),
      onPress: () => navigation.navigate('ChangePassphrase'),
    },
  ];
  const header = selection.isActive ? (
    <ItemSelectionHeader selection={selection} />
  ) : (
    <LockedFolderHeader
      title={title}
      onSelect={items.length > 0 ? selection.start : undefined}
      onOpenMenu={params ? undefined : () => setVisibleMenu('area')}
    />
  );
  const emptyState = (
    <EmptyState
      icon={params ? 'folder-open-outline' : 'lock-closed-outline'}
      title={t(params ? 'files:emptyFolder.title' : 'folder.emptyRoot.title')}
      message={t(params ? 'files:emptyFolder.message' : 'folder.emptyRoot.message')}
      action={{ label: t('folder.addFiles'), onPress: () => setVisibleMenu('add') }}
    />
  );

  return (
    <Screen header={header}>
      <QuotaBanner style={BANNER_STYLE} />
      {!params && (
        <InterruptedBanner onFinish={(itemIds) => navigation.navigate('Locking', { itemIds })} />
      )}
      <LockedItemList
        query={query}
        selection={selection}
        emptyState={emptyState}
        onPress={openItem}
        onOpenMenu={itemActions.showMenu}
        bottomClearance={ADD_BUTTON_CLEARANCE}
      />
      {selection.isActive && (
        <FloatingBar
          actions={[
            itemActions.getMoveOutAction(selection.items),
            itemActions.getDeleteAction(selection.items),
          ]}
        />
      )}
      {!selection.isActive && items.length > 0 && (
        <AddButton label={t('folder.add')} onPress={() => setVisibleMenu('add')} />
      )}
      <LockedAddMenu
        folderId={folderId}
        items={items}
        isVisible={visibleMenu === 'add'}
        onClose={closeMenu}
      />
      <ActionSheet
        title={t('title')}
        actions={areaActions}
        isVisible={visibleMenu === 'area'}
        onClose={closeMenu}
      />
      {itemActions.overlays}
    </Screen>
  );
}
