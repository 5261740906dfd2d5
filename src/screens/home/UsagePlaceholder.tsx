import type { ReactNode } from 'react';

import { Skeleton } from '../../components/Skeleton';
import { getErrorMessage } from '../../state/error-messages';
import { barHeights } from '../../theme/tokens';
import { RetryBanner } from '../common/RetryBanner';

/** Replaces a usage bar while its query has no data. */
export function UsagePlaceholder({
  query,
}: {
  query: { error: unknown; refetch: () => unknown };
}): ReactNode {
  if (!query.error) return <Skeleton height={barHeights.regular} />;
  return (
    <RetryBanner tone="neutral" message={getErrorMessage(query.error)} onRetry={query.refetch} />
  );
}
