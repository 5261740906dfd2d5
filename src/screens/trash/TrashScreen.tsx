import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PurgeDialog } from './PurgeDialog';
import { getTrashActions } from './trash-actions';
import { TrashHeader } from './TrashHeader';
import type { Schemas } from '../../api/types';
import { ActionSheet } from '../../components/ActionSheet';
import { EmptyState } from '../../components/EmptyState';
import { FloatingBar, useFloatingBarClearance } from '../../components/FloatingBar';
import { Screen } from '../../components/Screen';
import { useToast } from '../../components/ToastProvider';
import { useBackLink } from '../../navigation/use-back-link';
import type { PurgeTarget } from '../../services/cloud-storage/purge-trash';
import type { FileItem } from '../../services/files/file-item';
import { usePurgeTrashMutation, useTrashQuery } from '../../state/trash';
import { BANNER_STYLE } from '../common/banner-style';
import { ItemSelectionHeader } from '../common/ItemSelectionHeader';
import { PagedList } from '../common/PagedList';
import { StaleDataBanner } from '../common/StaleDataBanner';
import { useErrorToast } from '../common/use-error-toast';
import { useItemSelection } from '../common/use-item-selection';
import { useOverlayTarget } from '../common/use-overlay-target';
import { useEnqueueMutation } from '../files/actions/use-enqueue-mutation';
import { getNameAndCount } from '../files/describe-item';
import { FileRow } from '../files/FileRow';
import { RefusalBanner } from '../files/RefusalBanner';
import { getSheetHeader } from '../files/sheet-header';

export function TrashScreen(): ReactNode {
  const { t } = useTranslation('files');
  const backLink = useBackLink();
  const barClearance = useFloatingBarClearance();
  const trashQuery = useTrashQuery();
  const selection = useItemSelection(trashQuery);
  const menu = useOverlayTarget<FileItem>();
  const purgeDialog = useOverlayTarget<PurgeTarget>();
  const enqueueMutation = useEnqueueMutation();
  const purgeMutation = usePurgeTrashMutation();
  const showToast = useToast();
  const showError = useErrorToast();
  const purgeTarget = purgeDialog.target;

  function restoreItems(items: readonly FileItem[]) {
    enqueueMutation({ type: 'restore', items }, () => {
      selection.stop();
      showToast({ message: t('trash.restored', getNameAndCount(items)) });
    });
  }

  function finishPurge({ purgedCount, heldCount }: Schemas['PurgeResult']) {
    purgeDialog.close();
    selection.stop();
    showToast(
      heldCount > 0
        ? { message: t('trash.purge.held', { count: heldCount }), tone: 'danger' }
        : { message: t('trash.purge.done', { count: purgedCount }) },
    );
  }

  const getActions = (items: readonly FileItem[]) =>
    getTrashActions(items, { onRestore: restoreItems, onPurge: purgeDialog.open });

  function renderItem({ item }: { item: FileItem }) {
    return (
      <FileRow
        item={item}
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
      back={backLink}
      title={t('trash.title')}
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
        bottomClearance={selection.isActive ? barClearance : 0}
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
      {purgeTarget && (
        <PurgeDialog
          target={purgeTarget}
          isVisible={purgeDialog.isVisible}
          onClose={purgeDialog.close}
          isPurging={purgeMutation.isPending}
          onConfirm={() =>
            purgeMutation.mutate(purgeTarget, { onSuccess: finishPurge, onError: showError })
          }
        />
      )}
    </Screen>
  );
}
