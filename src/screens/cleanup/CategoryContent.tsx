import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CandidateReview, type CandidateReviewProps } from './CandidateReview';
import { CATEGORY_ICONS, isListCategory } from './item-presentation';
import { EmptyState } from '../../components/EmptyState';
import { ScrollArea } from '../../components/ScrollArea';
import { GridSkeleton, ListSkeleton } from '../../components/Skeleton';
import { canReadLibrary } from '../../services/media-permission';
import { useCleanupScan } from '../../state/cleanup';
import { useMediaPermission } from '../../state/library';
import { useSourceListingQuery } from '../../state/phone-storage';
import { QueryErrorState } from '../common/QueryErrorState';
import { PhotoAccessPrompt } from '../phone-storage/PhotoAccessPrompt';
import { SourceAccessPrompt } from '../phone-storage/SourceAccessPrompt';

/** One tab of Cleanup, with its permission, error, loading and empty states. */
export function CategoryContent(reviewProps: Omit<CandidateReviewProps, 'page'>): ReactNode {
  const { category } = reviewProps;
  const { query } = reviewProps.source;
  const { t } = useTranslation('cleanup');
  const permission = useMediaPermission();
  const downloadsAccess = useSourceListingQuery('downloads').data?.access;
  const isScanning = useCleanupScan(
    ({ status, progress }) =>
      status === 'pending' || (progress !== null && progress.step !== 'backups'),
  );

  if (category === 'old_downloads') {
    if (downloadsAccess === 'denied') return <SourceAccessPrompt source="downloads" />;
  } else if (permission && !canReadLibrary(permission)) {
    return <PhotoAccessPrompt />;
  }
  if (query.data?.candidates.length) return <CandidateReview {...reviewProps} page={query.data} />;
  if (query.error) {
    return (
      <ScrollArea>
        <QueryErrorState error={query.error} refetch={query.refetch} />
      </ScrollArea>
    );
  }
  if (query.isPending || isScanning) {
    return isListCategory(category) ? <ListSkeleton /> : <GridSkeleton columnCount={3} />;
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
