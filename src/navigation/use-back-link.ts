import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';

import { type AppRoute, getRouteTitle } from './route-title';

/** The `back` prop of a pushed screen's Header. It names the screen that it returns to. */
export function useBackLink(): { label?: string; onPress: () => void } {
  const navigation = useNavigation();
  const { key } = useRoute();
  const label = useNavigationState(({ routes }) => {
    const index = routes.findIndex((route) => route.key === key);
    const parentState = navigation.getParent()?.getState();
    // The first screen of a nested stack returns to the screen below that stack.
    const previousRoute =
      index === 0 && parentState?.type === 'stack'
        ? parentState.routes[parentState.index - 1]
        : routes[index - 1];
    return previousRoute && getRouteTitle(previousRoute as AppRoute);
  });

  return { label, onPress: () => navigation.goBack() };
}
