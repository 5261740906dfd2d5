import { useTranslation } from 'react-i18next';

import type { Action } from '../../components/action';
import { useMainNavigation } from '../../navigation/use-main-navigation';

/** The action that is offered beside a failure caused by the quota. */
export function usePlansAction(): Action {
  const { t } = useTranslation('storage');
  const navigation = useMainNavigation();

  return { label: t('seePlans'), onPress: () => navigation.navigate('Plan') };
}
