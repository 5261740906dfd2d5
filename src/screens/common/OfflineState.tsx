import { onlineManager } from '@tanstack/react-query';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { useAnnouncement } from '../../components/use-announcement';

/** Replaces content that needs a connection. It also calls `onRetry` when the phone reconnects. */
export function OfflineState({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation(['errors', 'common']);
  const title = t('offlineState.title');
  useAnnouncement(title);
  useEffect(
    () =>
      onlineManager.subscribe((isOnline) => {
        if (isOnline) onRetry();
      }),
    [onRetry],
  );

  return (
    <EmptyState
      icon="cloud-offline-outline"
      title={title}
      message={t('offlineState.message')}
      action={{ label: t('common:tryAgain'), onPress: onRetry }}
    />
  );
}
