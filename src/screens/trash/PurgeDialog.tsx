import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { Dialog } from '../../components/Dialog';
import { useToast } from '../../components/ToastProvider';
import type { PurgeTarget } from '../../services/files/purge-trash';
import { usePurgeTrashMutation } from '../../state/trash';
import { useErrorToast } from '../common/use-error-toast';
import { getNameAndCount } from '../files/describe-item';

interface PurgeDialogProps {
  target: PurgeTarget;
  isVisible: boolean;
  onClose: () => void;
  onPurged?: () => void;
}

export function PurgeDialog({ target, isVisible, onClose, onPurged }: PurgeDialogProps): ReactNode {
  const { t } = useTranslation('files', { keyPrefix: 'trash.purge' });
  const purgeMutation = usePurgeTrashMutation();
  const showToast = useToast();
  const showError = useErrorToast();

  function showResult({ purgedCount, heldCount }: Schemas['PurgeResult']) {
    onClose();
    onPurged?.();
    if (heldCount > 0) showToast({ message: t('held', { count: heldCount }), tone: 'danger' });
    else showToast({ message: t('done', { count: purgedCount }) });
  }

  return (
    <Dialog
      isVisible={isVisible}
      onClose={onClose}
      title={target === 'all' ? t('allTitle') : t('title', getNameAndCount(target))}
      message={t('message')}
      confirm={{
        label: t('action'),
        isDestructive: true,
        isLoading: purgeMutation.isPending,
        onPress: () => purgeMutation.mutate(target, { onSuccess: showResult, onError: showError }),
      }}
    />
  );
}
