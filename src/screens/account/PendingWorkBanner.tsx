import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { usePendingMutationCount } from '../../state/account';
import { useBackupStatus } from '../../state/backup';
import { useUploadStatus } from '../../state/uploads';

/** Lists what has not reached the server, if anything. */
export function PendingWorkBanner(): ReactNode {
  const { t } = useTranslation('account', { keyPrefix: 'signOut' });
  const mutationCount = usePendingMutationCount();
  const uploadCount = useUploadStatus((status) => status.queuedCount + status.failedCount);
  const backupCount = useBackupStatus(
    (status) => status.queuedCount + status.skippedCount - status.removedCount,
  );
  const warnings = [
    mutationCount > 0 && t('pendingChanges', { count: mutationCount }),
    uploadCount > 0 && t('queuedUploads', { count: uploadCount }),
    backupCount > 0 && t('queuedBackups', { count: backupCount }),
  ].filter(Boolean);

  return warnings.length > 0 && <Banner title={warnings.join('\n')} message={t('pendingNote')} />;
}
