import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PendingWorkBanner } from './PendingWorkBanner';
import { Banner } from '../../components/Banner';
import { Dialog } from '../../components/Dialog';
import { getErrorMessage } from '../../state/error-messages';
import { useSignOutMutation } from '../../state/session';

export function SignOutDialog({
  isVisible,
  onClose,
}: {
  isVisible: boolean;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation('account');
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
      <PendingWorkBanner />
      {signOut.isError && <Banner tone="danger" message={getErrorMessage(signOut.error)} />}
    </Dialog>
  );
}
