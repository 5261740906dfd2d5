import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRestoreAction } from './use-restore-action';
import { ActionSheet } from '../../components/ActionSheet';
import { Dialog } from '../../components/Dialog';
import { useToast } from '../../components/ToastProvider';
import { formatBytes } from '../../lib/format-bytes';
import type { FileVersion } from '../../services/versions/version-item';
import { useIsOnline } from '../../state/device';
import { useRemoveVersionMutation } from '../../state/versions';
import { useErrorToast } from '../common/use-error-toast';

interface VersionMenuProps {
  fileVersion: FileVersion;
  isVisible: boolean;
  onClose: () => void;
}

export function VersionMenu({ fileVersion, isVisible, onClose }: VersionMenuProps): ReactNode {
  const { t } = useTranslation('versions');
  const isOnline = useIsOnline();
  const showToast = useToast();
  const showError = useErrorToast();
  const restoreAction = useRestoreAction(fileVersion);
  const removeVersion = useRemoveVersionMutation();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const { id, version } = fileVersion;
  const size = formatBytes(fileVersion.sizeBytes);
  const availability = isOnline ? {} : { disabled: true, description: t('offline') };

  function finishRemoval() {
    setIsConfirmingRemoval(false);
    showToast({ message: t('removed', { version }) });
  }

  return (
    <>
      <ActionSheet
        title={t('name', { version })}
        subtitle={size}
        actions={[
          { ...restoreAction, description: t('restoreHint'), ...availability },
          {
            icon: 'trash-outline',
            label: t('remove'),
            isDestructive: true,
            onPress: () => setIsConfirmingRemoval(true),
            ...availability,
          },
        ]}
        isVisible={isVisible}
        onClose={onClose}
      />
      <Dialog
        title={t('removeTitle', { version })}
        message={t('removeMessage', { size })}
        confirm={{
          label: t('removeConfirm'),
          isDestructive: true,
          isLoading: removeVersion.isPending,
          onPress: () => removeVersion.mutate(id, { onSuccess: finishRemoval, onError: showError }),
        }}
        isVisible={isConfirmingRemoval}
        onClose={() => setIsConfirmingRemoval(false)}
      />
    </>
  );
}
