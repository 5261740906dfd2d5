import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useManageSubscription } from './use-manage-subscription';
import type { Schemas } from '../../api/types';
import { SettingsGroup } from '../../components/SettingsGroup';
import { SettingsRow } from '../../components/SettingsRow';
import { useMainNavigation } from '../../navigation/use-main-navigation';
import { isSubscribed } from '../../services/plan/store-subscription';
import { getQuotaUsage } from '../../services/quota-usage';
import { useAccount } from '../../state/services-context';

export function PlanLinks({ plan }: { plan: Schemas['PlanResponse'] }): ReactNode {
  const { t } = useTranslation('plan');
  const navigation = useMainNavigation();
  const manageSubscription = useManageSubscription();
  const canManage = useAccount().purchases.hasStore && isSubscribed(plan);
  const isLowOnSpace = getQuotaUsage(plan).level !== 'normal';
  if (!canManage && !isLowOnSpace) return null;

  return (
    <SettingsGroup>
      {canManage && (
        <SettingsRow
          icon="card-outline"
          label={t('manage.label')}
          description={t('manage.description')}
          onPress={manageSubscription}
        />
      )}
      {isLowOnSpace && (
        <SettingsRow
          icon="pie-chart-outline"
          label={t('manageStorage')}
          onPress={() => navigation.navigate('CloudStorage', undefined, { pop: true })}
        />
      )}
    </SettingsGroup>
  );
}
