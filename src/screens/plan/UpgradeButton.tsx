import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { useMainNavigation } from '../../navigation/use-main-navigation';

export function UpgradeButton(): ReactNode {
  const { t } = useTranslation('plan');
  const navigation = useMainNavigation();
  return <Button label={t('upgrade')} onPress={() => navigation.navigate('Plan')} />;
}
