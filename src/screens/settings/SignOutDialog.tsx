import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { Dialog } from '../../components/Dialog';
import { useBackupStatus } from '../../state/backup';
import { getErrorMessage } from '../../state/error-messages';
import { useSignOutMutation } from '../../state/session';

export function SignOutDialog({
  isVisible,
  onClose,
}: {
  isVisible: boolean;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation('settings');
  const queuedCount = useBackupStatus((status) => status.queuedCount);
  const signOut = useSignOutMutation();

  return (
    <Dialog
      isVisible={isVisible}
      onClose={onClose}
      title={t('signOut.title')}
      message={t('signOut.message')}
      confirm={{
        label: t('signOut.label'),
        isDestructive: true,
        isLoading: signOut.isPending,
        onPress: () => signOut.mutate(),
      }}
    >
      {queuedCount > 0 && <Banner message={t('signOut.queuedWarning', { count: queuedCount })} />}
      {signOut.isError && <Banner tone="danger" message={getErrorMessage(signOut.error)} />}
    </Dialog>
  );
}
