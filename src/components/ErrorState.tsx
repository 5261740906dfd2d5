import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';
import { useAnnouncement } from './use-announcement';

interface ErrorStateProps {
  title?: string;
  /** The cause, in the user's words. */
  message: string;
  onRetry: () => void;
}

export function ErrorState({ title, message, onRetry }: ErrorStateProps): ReactNode {
  const { t } = useTranslation('common');
  useAnnouncement(message);
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={title ?? t('errorTitle')}
      message={message}
      action={{ label: t('tryAgain'), onPress: onRetry }}
    />
  );
}
