import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { createContext, useContext, useLayoutEffect } from 'react';

export const HIDDEN_TAB_BAR_STYLE = { display: 'none' } as const;

/** Sets the options of the enclosing tab, also from a stack inside it. Null outside the tabs. */
export const SetTabOptionsContext = createContext<
  ((options: BottomTabNavigationOptions) => void) | null
>(null);

/** Hides the enclosing tab's bar while `isHidden`. Returns whether there is one that it hides. */
export function useHiddenTabBar(isHidden: boolean): boolean {
  const setTabOptions = useContext(SetTabOptionsContext);
  useLayoutEffect(() => {
    if (!isHidden) return;
    setTabOptions?.({ tabBarStyle: HIDDEN_TAB_BAR_STYLE });
    return () => setTabOptions?.({ tabBarStyle: undefined });
  }, [isHidden, setTabOptions]);
  return isHidden && setTabOptions !== null;
}
