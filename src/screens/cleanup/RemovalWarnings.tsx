import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import type { CleanupResult } from '../../services/cleanup/cleanup-result';

export function hasRemovalWarnings({ lostCount, outdatedItems }: CleanupResult): boolean {
  return lostCount > 0 || outdatedItems.length > 0;
}

/** Names the removed items that only the phone's trash may still have. */
export function RemovalWarnings({ result }: { result: CleanupResult }): ReactNode {
  const { t } = useTranslation('cleanup');
  const { lostCount, outdatedItems } = result;
  const [outdatedItem] = outdatedItems;

  return (
    <>
      {lostCount > 0 && <Banner tone="danger" message={t('summary.lost', { count: lostCount })} />}
      {outdatedItem && (
        <Banner
          tone="danger"
          message={t('summary.outdated', { name: outdatedItem.name, count: outdatedItems.length })}
        />
      )}
    </>
  );
}
