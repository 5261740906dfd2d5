import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PurgeDialog } from './PurgeDialog';
import { TrashHeader } from './TrashHeader';
import { ActionSheet } from '../../components/ActionSheet';
import { EmptyState } from '../../components/EmptyState';
import { FLOATING_BAR_CLEARANCE, FloatingBar } from '../../components/FloatingBar';
import { Screen } from '../../components/Screen';
import { useToast } from '../../components/ToastProvider';
import type { FileItem } from '../../services/files/file-item';
import type { PurgeTarget } from '../../services/files/purge-trash';
import { getDaysUntilPurge } from '../../services/files/trash-retention';
import { useTrashQuery } from '../../state/trash';
import { PagedList } from '../common/PagedList';
import { StaleDataBanner } from '../common/StaleDataBanner';
import { useOverlayTarget } from '../common/use-overlay-target';
import type { FileAction } from '../files/actions/file-action';
import { useEnqueueMutation } from '../files/actions/use-enqueue-mutation';
import { BANNER_STYLE } from '../files/banner-style';
import { describeItem, getNameAndCount } from '../files/describe-item';
import { FileRow } from '../files/FileRow';
import { ItemSelectionHeader } from '../files/ItemSelectionHeader';
import { RefusalBanner } from '../files/RefusalBanner';
import { getSheetHeader } from '../files/sheet-header';
import { useItemSelection } from '../files/use-item-selection';

export function TrashScreen(): ReactNode {
  const { t } = useTranslation('files');
  const trashQuery = useTrashQuery();
  const selection = useItemSelection(trashQuery);
  const menu = useOverlayTarget<FileItem>();
  const purgeDialog = useOverlayTarget<PurgeTarget>();
  const enqueueMutation = useEnqueueMutation();
  const showToast = useToast();

  function restoreItems(items: readonly FileItem[]) {
    enqueueMutation({ type: 'restore', items }, () => {
      selection.stop();
      showToast({ message: t('trash.restored', getNameAndCount(items)) });
    });
  }

  function getActions(items: readonly FileItem[]): FileAction[] {
    const disabled = items.length === 0;
    return [
      {
        icon: 'arrow-undo-outline',
        label: t('trash.restore'),
        disabled,
        onPress: () => restoreItems(items),
      },
      {
        icon: 'trash-outline',
        label: t('trash.purge.action'),
        isDestructive: true,
        disabled,
        onPress: () => purgeDialog.open(items),
      },
    ];
  }

  function renderItem({ item }: { item: FileItem }) {
    const count = getDaysUntilPurge(item.trashedAt ?? item.updatedAt);
    return (
      <FileRow
        item={item}
        subtitle={describeItem(item, t('trash.daysLeft', { count }))}
        isSelected={selection.isSelected(item)}
        onPress={() => (selection.isActive ? selection.toggleItem(item) : menu.open(item))}
        onOpenMenu={() => menu.open(item)}
      />
    );
  }

  const header = selection.isActive ? (
    <ItemSelectionHeader selection={selection} />
  ) : (
    <TrashHeader
      hasItems={Boolean(trashQuery.data?.length)}
      onSelect={selection.start}
      onEmpty={() => purgeDialog.open('all')}
    />
  );

  return (
    <Screen header={header}>
      <RefusalBanner style={BANNER_STYLE} />
      <StaleDataBanner query={trashQuery} style={BANNER_STYLE} />
      <PagedList
        query={trashQuery}
        renderItem={renderItem}
        bottomClearance={selection.isActive ? FLOATING_BAR_CLEARANCE : 0}
        emptyState={
          <EmptyState
            icon="trash-outline"
            title={t('trash.emptyState.title')}
            message={t('trash.emptyState.message')}
          />
        }
      />
      {selection.isActive && <FloatingBar actions={getActions(selection.items)} />}
      {menu.target && (
        <ActionSheet
          {...getSheetHeader([menu.target])}
          actions={getActions([menu.target])}
          isVisible={menu.isVisible}
          onClose={menu.close}
        />
      )}
      {purgeDialog.target && (
        <PurgeDialog
          target={purgeDialog.target}
          isVisible={purgeDialog.isVisible}
          onClose={purgeDialog.close}
          onPurged={selection.stop}
        />
      )}
    </Screen>
  );
}
