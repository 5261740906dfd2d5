import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsGroup } from '../../components/SettingsGroup';
import { SettingsRow } from '../../components/SettingsRow';
import { useMainNavigation } from '../../navigation/use-main-navigation';

export function CloudStorageLink(): ReactNode {
  const { t } = useTranslation('plan');
  const navigation = useMainNavigation();
  return (
    <SettingsGroup>
      <SettingsRow
        icon="pie-chart-outline"
        label={t('manageStorage')}
        onPress={() => navigation.navigate('CloudStorage', undefined, { pop: true })}
      />
    </SettingsGroup>
  );
}
