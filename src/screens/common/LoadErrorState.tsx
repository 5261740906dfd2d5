import { onlineManager } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { OfflineState } from './OfflineState';
import { NetworkError } from '../../api/errors';
import { ErrorState } from '../../components/ErrorState';
import { getErrorMessage } from '../../state/error-messages';

interface LoadErrorStateProps {
  error: unknown;
  onRetry: () => unknown;
}

/** Replaces content that failed to load. */
export function LoadErrorState({ error, onRetry }: LoadErrorStateProps): ReactNode {
  const isOffline = error instanceof NetworkError && !onlineManager.isOnline();
  if (isOffline) return <OfflineState onRetry={onRetry} />;
  return <ErrorState message={getErrorMessage(error)} onRetry={onRetry} />;
}
