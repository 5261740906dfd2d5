import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CandidateGridSkeleton } from './CandidateGridSkeleton';
import { CATEGORY_ICONS, isListCategory } from './item-presentation';
import { EmptyState } from '../../components/EmptyState';
import { ScrollArea } from '../../components/ScrollArea';
import { ListSkeleton } from '../../components/Skeleton';
import { type CleanupCategory, useCleanupScan } from '../../state/cleanup';
import { QueryErrorState } from '../common/QueryErrorState';

interface CategoryPlaceholderProps {
  category: CleanupCategory;
  query: UseQueryResult;
}

/** The error, loading or empty state of a tab without candidates. */
export function CategoryPlaceholder({ category, query }: CategoryPlaceholderProps): ReactNode {
  const { t } = useTranslation('cleanup');
  const isScanning = useCleanupScan(
    ({ status, progress }) =>
      status === 'pending' || (progress !== null && progress.step !== 'backups'),
  );

  if (query.error) {
    return (
      <ScrollArea>
        <QueryErrorState error={query.error} refetch={query.refetch} />
      </ScrollArea>
    );
  }
  if (query.isPending || isScanning) {
    return isListCategory(category) ? <ListSkeleton /> : <CandidateGridSkeleton />;
  }
  return (
    <ScrollArea>
      <EmptyState
        icon={CATEGORY_ICONS[category]}
        title={t(`categories.${category}.emptyTitle`)}
        message={t(`categories.${category}.emptyMessage`)}
      />
    </ScrollArea>
  );
}
