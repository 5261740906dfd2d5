import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { describeSave } from './describe-save';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import {
  getSavePhase,
  getSaveProgress,
  type SaveStatus,
} from '../../services/save-to-phone/save-status';
import { useSaveStatus } from '../../state/save-to-phone';
import { useAccount } from '../../state/services-context';
import { useErrorToast } from '../common/use-error-toast';

interface SaveDialogProps {
  isVisible: boolean;
  onClose: () => void;
}

/** The progress of Save to phone, then its result. Hiding it leaves the save running. */
export function SaveDialog({ isVisible, onClose }: SaveDialogProps): ReactNode {
  const { t } = useTranslation(['saveToPhone', 'common']);
  const { saveQueue } = useAccount();
  const showError = useErrorToast();
  const status = useLastActiveStatus();
  const phase = getSavePhase(status);
  const isRunning = phase === 'saving' || phase === 'paused';

  function closeAndClear() {
    onClose();
    saveQueue.clear().catch(showError);
  }

  const retryAction = {
    label: t('common:tryAgain'),
    onPress: () => void saveQueue.retry().catch(showError),
  };
  const buttonProps = isRunning
    ? {
        cancelLabel: t('hide'),
        onClose,
        confirm: { label: t('stop'), isDestructive: true, onPress: closeAndClear },
      }
    : {
        cancelLabel: t('common:done'),
        onClose: closeAndClear,
        confirm: status.counts.failed > 0 ? retryAction : undefined,
      };

  return (
    <Dialog isVisible={isVisible} {...describeSave(status, t)} {...buttonProps}>
      {isRunning && <ProgressBar progress={getSaveProgress(status)} label={t('saving')} />}
      {phase === 'saving' && (
        <Text variant="footnote" color="textTertiary">
          {t('keepOpen')}
        </Text>
      )}
      {phase === 'paused' && <Button {...retryAction} variant="text" size="small" />}
    </Dialog>
  );
}

/** Outlasts the clearing of the queue, so that the dialog keeps its text while it fades out. */
function useLastActiveStatus(): SaveStatus {
  const status = useSaveStatus();
  const [lastStatus, setLastStatus] = useState(status);
  if (status !== lastStatus && getSavePhase(status) !== 'idle') setLastStatus(status);
  return lastStatus;
}
