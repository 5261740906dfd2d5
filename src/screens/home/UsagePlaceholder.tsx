import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { Skeleton } from '../../components/Skeleton';
import { getErrorMessage } from '../../state/error-messages';
import { barHeights } from '../../theme/tokens';

/** Replaces a usage bar while its query has no data. */
export function UsagePlaceholder({
  query,
}: {
  query: { error: unknown; refetch: () => unknown };
}): ReactNode {
  const { t } = useTranslation();
  if (!query.error) return <Skeleton height={barHeights.regular} />;
  return (
    <Banner
      tone="neutral"
      message={getErrorMessage(query.error)}
      action={{ label: t('tryAgain'), onPress: () => query.refetch() }}
    />
  );
}
