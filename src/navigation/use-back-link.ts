import {
  getFocusedRouteNameFromRoute,
  useNavigation,
  useNavigationState,
  useRoute,
} from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { TabParams } from './routes';

/** The `back` prop of a pushed screen's Header. It names the tab when that is the screen below. */
export function useBackLink(): { label?: string; onPress: () => void } {
  const { t } = useTranslation('navigation');
  const navigation = useNavigation();
  const { key } = useRoute();
  const tabName = useNavigationState(({ routes }) => {
    const previousRoute = routes[routes.findIndex((route) => route.key === key) - 1];
    if (previousRoute?.name !== 'Tabs') return undefined;
    // The tab navigator has no state until the first navigation inside it.
    return (getFocusedRouteNameFromRoute(previousRoute) ?? 'Home') as keyof TabParams;
  });

  return { label: tabName && t(`tabs.${tabName}`), onPress: () => navigation.goBack() };
}
