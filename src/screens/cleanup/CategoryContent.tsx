import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { CandidateReview, type CandidateReviewProps } from './CandidateReview';
import { CategoryPlaceholder } from './CategoryPlaceholder';
import { ScanProgressBar } from './ScanProgressBar';
import { canReadLibrary } from '../../services/media-permission';
import { useMediaPermission } from '../../state/library';
import { useSourceListingQuery } from '../../state/phone-storage';
import { gutters, spacing } from '../../theme/tokens';
import { PhotoAccessPrompt } from '../phone-storage/PhotoAccessPrompt';
import { SourceAccessPrompt } from '../phone-storage/SourceAccessPrompt';

/** One tab of Cleanup, or the request for the access that it needs. */
export function CategoryContent(reviewProps: Omit<CandidateReviewProps, 'page'>): ReactNode {
  const { category } = reviewProps;
  const { query } = reviewProps.source;
  const permission = useMediaPermission();
  const downloadsAccess = useSourceListingQuery('downloads').data?.access;

  if (category === 'old_downloads') {
    if (downloadsAccess === 'denied') return <SourceAccessPrompt source="downloads" />;
  } else if (permission && !canReadLibrary(permission)) {
    return <PhotoAccessPrompt />;
  }
  if (query.data?.candidates.length) return <CandidateReview {...reviewProps} page={query.data} />;
  return (
    <>
      <ScanProgressBar style={styles.progress} />
      <CategoryPlaceholder category={category} query={query} />
    </>
  );
}

const styles = StyleSheet.create({
  progress: { paddingTop: spacing.sm, paddingHorizontal: gutters.list },
});
