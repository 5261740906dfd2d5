import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RetryBanner } from './RetryBanner';
import { ListSkeleton } from '../../components/Skeleton';
import { getErrorMessage } from '../../state/error-messages';
import { gutters } from '../../theme/tokens';

/** The end of a paged list while its next page loads, or after that has failed. */
export function NextPageFooter({ query }: { query: UseInfiniteQueryResult }): ReactNode {
  if (query.isFetchingNextPage) return <ListSkeleton rowCount={2} />;
  if (!query.isFetchNextPageError) return null;

  return (
    <View style={styles.footer}>
      <RetryBanner message={getErrorMessage(query.error)} onRetry={query.fetchNextPage} />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { padding: gutters.list },
});
