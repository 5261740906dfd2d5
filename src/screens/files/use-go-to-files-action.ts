import { useTranslation } from 'react-i18next';

import type { Action } from '../../components/action';
import { useMainNavigation } from '../../navigation/use-main-navigation';

/** The action of an empty state whose next step is on the Files tab. */
export function useGoToFilesAction(): Action {
  const { t } = useTranslation('files');
  const navigation = useMainNavigation();
  return {
    label: t('goToFiles'),
    onPress: () => navigation.navigate('Tabs', { screen: 'Files' }, { pop: true }),
  };
}
