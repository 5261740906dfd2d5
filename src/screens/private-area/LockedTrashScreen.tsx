import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LockedItemList } from './LockedItemList';
import { LockedItemSheet } from './LockedItemSheet';
import { useLockedTrashActions } from './use-locked-trash-actions';
import { EmptyState } from '../../components/EmptyState';
import { FloatingBar } from '../../components/FloatingBar';
import { Screen } from '../../components/Screen';
import { useBackLink } from '../../navigation/use-back-link';
import {
  type LockedPurgeTarget,
  purgeLockedTrash,
} from '../../services/private-area/item-operations';
import type { LockedItem } from '../../services/private-area/locked-item';
import { useLockedTrashQuery, usePrivateMutation } from '../../state/locked-items';
import { ItemSelectionHeader } from '../common/ItemSelectionHeader';
import { useErrorToast } from '../common/use-error-toast';
import { useItemSelection } from '../common/use-item-selection';
import { useOverlayTarget } from '../common/use-overlay-target';
import { PurgeDialog } from '../trash/PurgeDialog';
import { getTrashActions } from '../trash/trash-actions';
import { TrashHeader } from '../trash/TrashHeader';

export function LockedTrashScreen(): ReactNode {
  const { t } = useTranslation(['privateArea', 'files']);
  const query = useLockedTrashQuery();
  const backLink = useBackLink();
  const showError = useErrorToast();
  const menu = useOverlayTarget<LockedItem>();
  const purgeDialog = useOverlayTarget<LockedPurgeTarget>();
  const selection = useItemSelection(query);
  const trashActions = useLockedTrashActions();
  const purgeMutation = usePrivateMutation(purgeLockedTrash);
  const purgeTarget = purgeDialog.target;

  function restoreItems(items: readonly LockedItem[]) {
    selection.stop();
    trashActions.restoreItems(items);
  }

  function finishPurge() {
    purgeDialog.close();
    selection.stop();
  }

  const getActions = (items: readonly LockedItem[]) =>
    getTrashActions(items, { onRestore: restoreItems, onPurge: purgeDialog.open });

  const header = selection.isActive ? (
    <ItemSelectionHeader selection={selection} />
  ) : (
    <TrashHeader
      back={backLink}
      title={t('trash.title')}
      hasItems={Boolean(query.data?.length)}
      onSelect={selection.start}
      onEmpty={() => purgeDialog.open('all')}
    />
  );

  return (
    <Screen header={header}>
      <LockedItemList
        query={query}
        selection={selection}
        onPress={menu.open}
        onOpenMenu={menu.open}
        emptyState={
          <EmptyState
            icon="trash-outline"
            title={t('files:trash.emptyState.title')}
            message={t('trash.emptyMessage')}
          />
        }
      />
      {selection.isActive && <FloatingBar actions={getActions(selection.items)} />}
      <LockedItemSheet menu={menu} getActions={(item) => getActions([item])} />
      {purgeTarget && (
        <PurgeDialog
          target={purgeTarget === 'all' ? 'all' : purgeTarget.map(({ metadata }) => metadata)}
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
