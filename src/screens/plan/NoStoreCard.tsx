import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { isSubscribed } from '../../services/plan/store-subscription';
import { InfoCard } from '../common/InfoCard';

/** Explains why nothing can be bought: the server sells no tier, or this phone has no store. */
export function NoStoreCard({ plan }: { plan: Schemas['PlanResponse'] }): ReactNode {
  const { t } = useTranslation('plan', { keyPrefix: 'noStore' });
  if (plan.premiumTiers.length === 0) {
    return <InfoCard icon="server-outline" title={t('serverTitle')} message={t('serverMessage')} />;
  }
  return isSubscribed(plan) ? (
    <InfoCard icon="card-outline" title={t('subscribedTitle')} message={t('subscribedMessage')} />
  ) : (
    <InfoCard icon="storefront-outline" title={t('title')} message={t('message')} />
  );
}
