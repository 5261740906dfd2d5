import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { OverlayControlProps } from '../../components/Overlay';
import { renameLockedItem } from '../../services/private-area/item-operations';
import type { LockedItem } from '../../services/private-area/locked-item';
import { usePrivateMutation } from '../../state/locked-items';
import { useErrorToast } from '../common/use-error-toast';
import { NameDialog } from '../files/actions/NameDialog';

interface LockedRenameDialogProps extends OverlayControlProps {
  item: LockedItem;
  siblings: readonly LockedItem[];
}

export function LockedRenameDialog({
  item,
  siblings,
  isVisible,
  onClose,
}: LockedRenameDialogProps): ReactNode {
  const { t } = useTranslation(['files', 'common']);
  const showError = useErrorToast();
  const renameMutation = usePrivateMutation((context, name: string) =>
    renameLockedItem(context, item, name),
  );

  return (
    <NameDialog
      isVisible={isVisible}
      title={t('actions.rename')}
      confirmLabel={t('common:save')}
      initialValue={item.metadata.name}
      isFile={item.kind === 'file'}
      isLoading={renameMutation.isPending}
      listSiblingNames={() =>
        siblings.filter(({ id }) => id !== item.id).map(({ metadata }) => metadata.name)
      }
      onSubmit={(name) => renameMutation.mutate(name, { onSuccess: onClose, onError: showError })}
      onClose={onClose}
    />
  );
}
