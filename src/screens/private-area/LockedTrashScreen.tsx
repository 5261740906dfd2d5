import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LockedItemList } from './LockedItemList';
import { LockedItemSheet } from './LockedItemSheet';
import { LockedPurgeDialog } from './LockedPurgeDialog';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FloatingBar } from '../../components/FloatingBar';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { useToast } from '../../components/ToastProvider';
import type { PrivateScreenProps } from '../../navigation/private-routes';
import {
  type LockedPurgeTarget,
  restoreLockedItems,
} from '../../services/private-area/item-operations';
import type { LockedItem } from '../../services/private-area/locked-item';
import { useLockedTrashQuery, usePrivateMutation } from '../../state/locked-items';
import { useErrorToast } from '../common/use-error-toast';
import { useOverlayTarget } from '../common/use-overlay-target';
import type { FileAction } from '../files/actions/file-action';
import { ItemSelectionHeader } from '../files/ItemSelectionHeader';
import { useItemSelection } from '../files/use-item-selection';

export function LockedTrashScreen({ navigation }: PrivateScreenProps<'LockedTrash'>): ReactNode {
  const { t } = useTranslation(['privateArea', 'files']);
  const query = useLockedTrashQuery();
  const showToast = useToast();
  const onError = useErrorToast();
  const menu = useOverlayTarget<LockedItem>();
  const purgeDialog = useOverlayTarget<LockedPurgeTarget>();
  const selection = useItemSelection(query);
  const restoreMutation = usePrivateMutation(restoreLockedItems);
  const hasItems = Boolean(query.data?.length);

  function restoreItems(items: readonly LockedItem[]) {
    // A toast can outlast a lock, so it names no file.
    const onSuccess = () => showToast({ message: t('trash.restored') });
    selection.stop();
    restoreMutation.mutate(items, { onSuccess, onError });
  }

  function getActions(items: readonly LockedItem[]): FileAction[] {
    const disabled = items.length === 0;
    return [
      {
        icon: 'arrow-undo-outline',
        label: t('files:trash.restore'),
        disabled,
        onPress: () => restoreItems(items),
      },
      {
        icon: 'trash-outline',
        label: t('files:trash.purge.action'),
        isDestructive: true,
        disabled,
        onPress: () => purgeDialog.open(items),
      },
    ];
  }

  const header = selection.isActive ? (
    <ItemSelectionHeader selection={selection} />
  ) : (
    <Header
      back={{ label: t('title'), onPress: () => navigation.goBack() }}
      title={t('trash.title')}
      subtitle={hasItems ? t('files:trash.note') : undefined}
      actions={
        hasItems && (
          <>
            <Button
              label={t('files:trash.purge.allAction')}
              variant="dangerText"
              size="small"
              onPress={() => purgeDialog.open('all')}
            />
            <IconButton
              icon="checkmark-circle-outline"
              label={t('files:select')}
              onPress={selection.start}
            />
          </>
        )
      }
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
      <LockedPurgeDialog dialog={purgeDialog} onPurged={selection.stop} />
    </Screen>
  );
}
