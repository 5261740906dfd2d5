import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LockedItemList } from './LockedItemList';
import { LockedItemSheet } from './LockedItemSheet';
import type { SheetAction } from '../../components/ActionSheet';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { useToast } from '../../components/ToastProvider';
import type { PrivateScreenProps } from '../../navigation/private-routes';
import { purgeLockedTrash, restoreLockedItem } from '../../services/private-area/item-operations';
import type { LockedItem } from '../../services/private-area/locked-item';
import { useLockedTrashQuery, usePrivateMutation } from '../../state/locked-items';
import { useErrorToast } from '../common/use-error-toast';
import { useOverlayTarget } from '../common/use-overlay-target';

export function LockedTrashScreen({ navigation }: PrivateScreenProps<'LockedTrash'>): ReactNode {
  const { t } = useTranslation(['privateArea', 'files']);
  const query = useLockedTrashQuery();
  const showToast = useToast();
  const onError = useErrorToast();
  const menu = useOverlayTarget<LockedItem>();
  const purgeDialog = useOverlayTarget<LockedItem | 'all'>();
  const restoreItem = usePrivateMutation(restoreLockedItem);
  const purgeTrash = usePrivateMutation(purgeLockedTrash);
  const hasItems = Boolean(query.data?.length);
  const purgeTarget = purgeDialog.target;

  function getActions(item: LockedItem): SheetAction[] {
    // A toast can outlast a lock, so it names no file.
    const onSuccess = () => showToast({ message: t('trash.restored') });
    return [
      {
        icon: 'arrow-undo-outline',
        label: t('files:trash.restore'),
        onPress: () => restoreItem.mutate(item, { onSuccess, onError }),
      },
      {
        icon: 'trash-outline',
        label: t('files:trash.purge.action'),
        isDestructive: true,
        onPress: () => purgeDialog.open(item),
      },
    ];
  }

  const header = (
    <Header
      back={{ label: t('title'), onPress: () => navigation.goBack() }}
      title={t('trash.title')}
      subtitle={hasItems ? t('files:trash.note') : undefined}
      actions={
        hasItems && (
          <Button
            label={t('files:trash.purge.allAction')}
            variant="dangerText"
            size="small"
            onPress={() => purgeDialog.open('all')}
          />
        )
      }
    />
  );

  return (
    <Screen header={header}>
      <LockedItemList
        query={query}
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
      <LockedItemSheet menu={menu} getActions={getActions} />
      {purgeTarget && (
        <Dialog
          isVisible={purgeDialog.isVisible}
          onClose={purgeDialog.close}
          title={
            purgeTarget === 'all'
              ? t('files:trash.purge.allTitle')
              : t('files:trash.purge.title', { count: 1, name: purgeTarget.metadata.name })
          }
          message={t('trash.purgeMessage')}
          confirm={{
            label: t('files:trash.purge.action'),
            isDestructive: true,
            isLoading: purgeTrash.isPending,
            onPress: () =>
              purgeTrash.mutate(purgeTarget, { onSuccess: purgeDialog.close, onError }),
          }}
        />
      )}
    </Screen>
  );
}
