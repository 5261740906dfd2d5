import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '../../components/Dialog';
import {
  purgeLockedTrash,
  type LockedPurgeTarget,
} from '../../services/private-area/item-operations';
import { usePrivateMutation } from '../../state/locked-items';
import { useErrorToast } from '../common/use-error-toast';
import type { OverlayTarget } from '../common/use-overlay-target';
import { getNameAndCount } from '../files/describe-item';

interface LockedPurgeDialogProps {
  dialog: OverlayTarget<LockedPurgeTarget>;
  onPurged: () => void;
}

export function LockedPurgeDialog({ dialog, onPurged }: LockedPurgeDialogProps): ReactNode {
  const { t } = useTranslation('files', { keyPrefix: 'trash.purge' });
  const purgeTrash = usePrivateMutation(purgeLockedTrash);
  const showError = useErrorToast();
  const { target } = dialog;
  if (!target) return null;

  function finishPurge() {
    dialog.close();
    onPurged();
  }

  return (
    <Dialog
      isVisible={dialog.isVisible}
      onClose={dialog.close}
      title={
        target === 'all'
          ? t('allTitle')
          : t('title', getNameAndCount(target.map(({ metadata }) => metadata)))
      }
      message={t('message')}
      confirm={{
        label: t('action'),
        isDestructive: true,
        isLoading: purgeTrash.isPending,
        onPress: () => purgeTrash.mutate(target, { onSuccess: finishPurge, onError: showError }),
      }}
    />
  );
}
