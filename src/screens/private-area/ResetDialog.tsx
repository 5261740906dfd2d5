import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '../../components/Dialog';
import type { OverlayControlProps } from '../../components/Overlay';
import { useScheduleResetMutation } from '../../state/private-area';
import { useErrorToast } from '../common/use-error-toast';

export function ResetDialog({ isVisible, onClose }: OverlayControlProps): ReactNode {
  const { t } = useTranslation('privateArea', { keyPrefix: 'reset' });
  const scheduleReset = useScheduleResetMutation();
  const showError = useErrorToast();
  return (
    <Dialog
      isVisible={isVisible}
      onClose={onClose}
      title={t('title')}
      message={t('message')}
      confirm={{
        label: t('confirm'),
        isDestructive: true,
        isLoading: scheduleReset.isPending,
        onPress: () => scheduleReset.mutate(undefined, { onSuccess: onClose, onError: showError }),
      }}
    />
  );
}
