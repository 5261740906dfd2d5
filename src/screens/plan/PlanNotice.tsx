import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { Banner } from '../../components/Banner';
import { formatDate } from '../../lib/format-date';
import { getStoreSubscription } from '../../services/plan/store-subscription';
import { getQuotaUsage } from '../../services/quota-usage';
import { useIsOnline } from '../../state/device';
import { usePendingPurchaseStep } from '../../state/purchases';

/** Shows the one notice that matters most. */
export function PlanNotice({ plan }: { plan: Schemas['PlanResponse'] }): ReactNode {
  const { t } = useTranslation('plan', { keyPrefix: 'notices' });
  const isOnline = useIsOnline();
  const pendingStep = usePendingPurchaseStep();
  const subscription = getStoreSubscription(plan);
  const isFull = getQuotaUsage(plan).level === 'full';

  if (pendingStep) {
    return (
      <Banner
        icon="time-outline"
        title={t(`${pendingStep}.title`)}
        message={t(`${pendingStep}.message`)}
      />
    );
  }
  if (!isOnline) {
    return (
      <Banner
        icon="cloud-offline-outline"
        title={t('offline.title')}
        message={t('offline.message')}
      />
    );
  }
  if (subscription?.status === 'lapsed') {
    return (
      <Banner
        tone={isFull ? 'danger' : 'accent'}
        title={t('lapsed.title', { date: formatDate(subscription.periodEnd) })}
        message={isFull ? t('full.message') : t('lapsed.message')}
      />
    );
  }
  return isFull && <Banner tone="danger" title={t('full.title')} message={t('full.message')} />;
}
