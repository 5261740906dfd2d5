import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useManageSubscription } from './use-manage-subscription';
import { SettingsGroup } from '../../components/SettingsGroup';
import { SettingsRow } from '../../components/SettingsRow';

export function ManageSubscriptionLink(): ReactNode {
  const { t } = useTranslation('plan');
  const manageSubscription = useManageSubscription();
  return (
    <SettingsGroup>
      <SettingsRow
        icon="card-outline"
        label={t('manage.label')}
        description={t('manage.description')}
        onPress={manageSubscription}
      />
    </SettingsGroup>
  );
}
