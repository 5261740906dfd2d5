import type { ReactNode } from 'react';

import { useRefreshControl } from './use-refresh-control';
import { ErrorState } from '../../components/ErrorState';
import { ScrollArea } from '../../components/ScrollArea';
import { ListSkeleton } from '../../components/Skeleton';
import { getErrorMessage } from '../../state/error-messages';

interface ListPlaceholderProps {
  query: { data: unknown; error: unknown; isPending: boolean; refetch: () => Promise<unknown> };
  /** The empty state. */
  children: ReactNode;
}

/** Replaces a list that has no rows, because `query` is loading, has failed or is empty. */
export function ListPlaceholder({ query, children }: ListPlaceholderProps): ReactNode {
  const refreshControl = useRefreshControl(query.refetch);
  if (query.isPending) return <ListSkeleton />;
  return (
    <ScrollArea refreshControl={refreshControl}>
      {query.data ? (
        children
      ) : (
        <ErrorState message={getErrorMessage(query.error)} onRetry={() => void query.refetch()} />
      )}
    </ScrollArea>
  );
}
