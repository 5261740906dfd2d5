import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CloudStorageLink } from './CloudStorageLink';
import { CurrentPlanCard } from './CurrentPlanCard';
import { ManageSubscriptionLink } from './ManageSubscriptionLink';
import { NoStoreCard } from './NoStoreCard';
import { PlanNotice } from './PlanNotice';
import { PurchaseFooter } from './PurchaseFooter';
import { UpgradePicker } from './UpgradePicker';
import { useUnstoredBytes } from './use-unstored-bytes';
import { GroupedScreen } from '../../components/GroupedScreen';
import { Header } from '../../components/Header';
import { useBackLink } from '../../navigation/use-back-link';
import { isSubscribed } from '../../services/plan/store-subscription';
import { listUpgrades } from '../../services/plan/upgrades';
import { getQuotaUsage } from '../../services/quota-usage';
import { usePlanQuery } from '../../state/plan';
import { useOffersQuery } from '../../state/purchases';
import { useAccount } from '../../state/services-context';
import { LoadErrorState } from '../common/LoadErrorState';
import { UsageSkeleton } from '../common/UsageSkeleton';
import { useRefreshControl } from '../common/use-refresh-control';

export function PlanScreen(): ReactNode {
  const { t } = useTranslation('plan');
  const backLink = useBackLink();
  const { hasStore } = useAccount().purchases;
  const { data: plan, error, refetch } = usePlanQuery();
  const offersQuery = useOffersQuery();
  const unstoredBytes = useUnstoredBytes();
  const refreshControl = useRefreshControl(refetch);
  const [selectedId, setSelectedId] = useState<string>();
  const header = <Header back={backLink} title={t('title')} />;

  if (!plan) {
    return (
      <GroupedScreen header={header}>
        {error ? (
          <LoadErrorState error={error} onRetry={refetch} />
        ) : (
          <UsageSkeleton rowCount={2} />
        )}
      </GroupedScreen>
    );
  }

  const hasLargerTier = plan.premiumTiers.some((tier) => tier.quotaBytes > plan.quotaBytes);
  const isSelling = plan.premiumTiers.length > 0;
  const upgrades = listUpgrades(plan, offersQuery.data ?? [], unstoredBytes);
  const selectedUpgrade =
    upgrades.find(({ id }) => id === selectedId) ??
    upgrades.find(({ isRecommended }) => isRecommended) ??
    upgrades[0];

  return (
    <GroupedScreen
      header={header}
      refreshControl={refreshControl}
      footer={hasStore && hasLargerTier && <PurchaseFooter upgrade={selectedUpgrade} />}
    >
      <PlanNotice plan={plan} />
      <CurrentPlanCard plan={plan} unstoredBytes={unstoredBytes} />
      {hasStore && isSubscribed(plan) && <ManageSubscriptionLink />}
      {!(hasStore && isSelling) && <NoStoreCard plan={plan} />}
      {hasStore && hasLargerTier && (
        <UpgradePicker
          label={t(`tiers.${plan.plan}`)}
          offersQuery={offersQuery}
          upgrades={upgrades}
          selectedId={selectedUpgrade?.id}
          onSelect={setSelectedId}
        />
      )}
      {getQuotaUsage(plan).level !== 'normal' && <CloudStorageLink />}
    </GroupedScreen>
  );
}
