import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CandidateGridSkeleton } from './CandidateGridSkeleton';
import { CATEGORY_ICONS, isListCategory } from './item-presentation';
import { EmptyState } from '../../components/EmptyState';
import { ScrollArea } from '../../components/ScrollArea';
import { ListSkeleton } from '../../components/Skeleton';
import { type CleanupCategory, useCleanupScan } from '../../state/cleanup';
import { LoadErrorState } from '../common/LoadErrorState';

interface CategoryPlaceholderProps {
  category: CleanupCategory;
  query: UseQueryResult;
}

/** The error, loading or empty state of a tab without candidates. */
export function CategoryPlaceholder({ category, query }: CategoryPlaceholderProps): ReactNode {
  const { t } = useTranslation('cleanup');
  const isScanPending = useCleanupScan(({ status }) => status === 'pending');
  const scanStep = useCleanupScan(({ progress }) => progress?.step);
  const isScanning = isScanPending || (scanStep !== undefined && scanStep !== 'backups');
  const isIncomplete = category === 'backed_up' && scanStep === 'backups';

  if (query.error) {
    return (
      <ScrollArea>
        <LoadErrorState error={query.error} onRetry={query.refetch} />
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
        title={t(isIncomplete ? 'scan.nothingYet' : `categories.${category}.emptyTitle`)}
        message={t(`categories.${category}.emptyMessage`)}
      />
    </ScrollArea>
  );
}
