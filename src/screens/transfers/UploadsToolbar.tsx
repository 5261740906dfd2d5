import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '../../components/Dialog';
import { FloatingBar } from '../../components/FloatingBar';
import { useAccount } from '../../state/services-context';
import { useUploadStatus } from '../../state/uploads';
import { useErrorToast } from '../common/use-error-toast';

export function UploadsToolbar(): ReactNode {
  const { t } = useTranslation('transfers');
  const { uploadQueue } = useAccount();
  const showError = useErrorToast();
  const hasFailures = useUploadStatus((status) => status.failedCount > 0);
  const unfinishedCount = useUploadStatus((status) => status.queuedCount + status.failedCount);
  const [isConfirming, setIsConfirming] = useState(false);

  function cancelAll() {
    setIsConfirming(false);
    uploadQueue.cancelUploads().catch(showError);
  }

  const retryAction = {
    icon: 'refresh',
    label: t('retryAll'),
    onPress: () => void uploadQueue.retryUploads().catch(showError),
  } as const;
  const cancelAction = {
    icon: 'close-circle-outline',
    label: t('cancelAll.label'),
    isDestructive: true,
    onPress: () => setIsConfirming(true),
  } as const;

  return (
    <>
      {unfinishedCount > 0 && (
        <FloatingBar actions={hasFailures ? [retryAction, cancelAction] : [cancelAction]} />
      )}
      <Dialog
        isVisible={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('cancelAll.title')}
        message={t('cancelAll.message')}
        cancelLabel={t('cancelAll.keep')}
        confirm={{ label: t('cancelAll.confirm'), isDestructive: true, onPress: cancelAll }}
      />
    </>
  );
}
