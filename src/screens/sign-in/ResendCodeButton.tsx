import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCountdown } from './use-countdown';
import { Button } from '../../components/Button';
import { useToast } from '../../components/ToastProvider';
import { formatDuration } from '../../lib/format-duration';
import { useRequestCodeMutation } from '../../state/session';
import { useErrorToast } from '../common/use-error-toast';

/** The server sends five codes an hour, so an impatient user must not use them up at once. */
const RESEND_DELAY_MS = 30_000;

export function ResendCodeButton({
  email,
  onSent,
}: {
  email: string;
  onSent: () => void;
}): ReactNode {
  const { t } = useTranslation('signIn');
  const { remainingMs, restartCountdown } = useCountdown(RESEND_DELAY_MS);
  const requestCode = useRequestCodeMutation();
  const showToast = useToast();
  const showError = useErrorToast();
  const isWaiting = remainingMs > 0;

  function handleSent() {
    restartCountdown();
    showToast({ message: t('code.resent') });
    onSent();
  }

  return (
    <Button
      variant="secondary"
      label={
        isWaiting ? t('code.resendIn', { time: formatDuration(remainingMs) }) : t('code.resend')
      }
      disabled={isWaiting}
      isLoading={requestCode.isPending}
      onPress={() => requestCode.mutate(email, { onSuccess: handleSent, onError: showError })}
    />
  );
}
