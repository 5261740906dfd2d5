import type { ReactNode } from 'react';

import { SettingsGroup } from '../../components/SettingsGroup';
import { CardSkeleton, ListSkeleton } from '../../components/Skeleton';

/** The loading state of a storage screen: its usage card, then its categories. */
export function UsageSkeleton(): ReactNode {
  return (
    <>
      <CardSkeleton />
      <SettingsGroup>
        <ListSkeleton rowCount={5} />
      </SettingsGroup>
    </>
  );
}
