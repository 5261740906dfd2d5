import { StackActions, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useMainNavigation } from '../../navigation/use-main-navigation';
import type { FileActionSource } from '../files/actions/file-action';

export function useLockActions(): FileActionSource {
  const { t } = useTranslation('privateArea');
  const navigation = useMainNavigation();
  const route = useRoute();

  function lockItems(itemIdsToLock: string[]) {
    // Going back must not return to a viewer that still shows the plaintext.
    const createAction = route.name === 'Viewer' ? StackActions.replace : StackActions.push;
    navigation.dispatch(createAction('PrivateArea', { itemIdsToLock }));
  }

  return {
    getActions(items) {
      if (items.length === 0 || items.some(({ role }) => role !== 'owner')) return [];
      const onPress = () => lockItems(items.map(({ id }) => id));
      return [{ icon: 'lock-closed-outline', label: t('locking.action'), onPress }];
    },
  };
}
