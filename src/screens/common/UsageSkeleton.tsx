import type { ReactNode } from 'react';

import { SettingsGroup } from '../../components/SettingsGroup';
import { CardSkeleton, ListSkeleton } from '../../components/Skeleton';

/** The loading state of a storage screen: its usage card, then its rows. */
export function UsageSkeleton({ rowCount = 5 }: { rowCount?: number }): ReactNode {
  return (
    <>
      <CardSkeleton />
      <SettingsGroup>
        <ListSkeleton rowCount={rowCount} />
      </SettingsGroup>
    </>
  );
}
