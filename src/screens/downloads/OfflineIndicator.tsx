import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '../../components/Icon';
import { useOfflineState } from '../../state/downloads';

/** Marks a pinned item. The icon fills once every one of its files is on the phone. */
export function OfflineIndicator({ itemId }: { itemId: string }): ReactNode {
  const { t } = useTranslation('downloads');
  const isComplete = useOfflineState(
    ({ pins }) => pins.find(({ item }) => item.id === itemId)?.isComplete,
  );
  if (isComplete === undefined) return null;
  return isComplete ? (
    <Icon name="arrow-down-circle" size="sm" color="success" label={t('availableOffline')} />
  ) : (
    <Icon name="arrow-down-circle-outline" size="sm" color="textTertiary" label={t('pinned')} />
  );
}
