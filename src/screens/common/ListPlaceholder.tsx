import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { LoadErrorState } from './LoadErrorState';
import { useRefreshControl } from './use-refresh-control';
import { ScrollArea } from '../../components/ScrollArea';
import { ListSkeleton } from '../../components/Skeleton';

interface ListPlaceholderProps {
  query: UseQueryResult;
  skeleton?: ReactNode;
  /** The empty state. */
  children: ReactNode;
}

/** Replaces a list that has no rows, because `query` is loading, has failed or is empty. */
export function ListPlaceholder({
  query,
  skeleton = <ListSkeleton />,
  children,
}: ListPlaceholderProps): ReactNode {
  const refreshControl = useRefreshControl(query.refetch);
  if (query.isPending) return skeleton;
  return (
    <ScrollArea refreshControl={refreshControl}>
      {query.data ? children : <LoadErrorState error={query.error} onRetry={query.refetch} />}
    </ScrollArea>
  );
}
