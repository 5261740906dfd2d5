import type { ReactNode } from 'react';

import { ErrorState } from '../../components/ErrorState';
import { getErrorMessage } from '../../state/error-messages';

interface QueryErrorStateProps {
  error: unknown;
  refetch: () => Promise<unknown>;
}

export function QueryErrorState({ error, refetch }: QueryErrorStateProps): ReactNode {
  return <ErrorState message={getErrorMessage(error)} onRetry={() => void refetch()} />;
}
