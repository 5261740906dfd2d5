import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { getStoreSubscription } from '../../services/plan/store-subscription';
import { usePlanQuery } from '../../state/plan';
import { useAccount } from '../../state/services-context';
import { useManageSubscription } from '../plan/use-manage-subscription';

/** Only the subscriber can cancel an App Store subscription, so it outlives the account. */
export function SubscriptionWarning(): ReactNode {
  const { t } = useTranslation('account', { keyPrefix: 'delete' });
  const { hasStore } = useAccount().purchases;
  const { data: plan } = usePlanQuery();
  const manageSubscription = useManageSubscription();
  if (!plan || getStoreSubscription(plan)?.status !== 'renewing') return null;

  return (
    <Banner
      icon="card-outline"
      title={t('subscriptionTitle')}
      message={t('subscription')}
      action={hasStore ? { label: t('manage'), onPress: manageSubscription } : undefined}
    />
  );
}
