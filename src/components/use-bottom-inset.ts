import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '../theme/tokens';

const TAB_BAR_OFFSET = 21;

/** The distance from the bottom of the window to the floating tab bar. */
export function useTabBarOffset(): number {
  const { bottom } = useSafeAreaInsets();
  // The iOS home indicator fits under the offset; Android's three-button bar is taller.
  return Platform.OS === 'android' ? Math.max(TAB_BAR_OFFSET, bottom + spacing.sm) : TAB_BAR_OFFSET;
}

/** The bottom padding that keeps content clear of the system bar and, inside a tab, the tab bar. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  const tabBarOffset = useTabBarOffset();
  const isInsideTab = useContext(BottomTabBarHeightContext) !== undefined;
  const coveredHeight = isInsideTab ? tabBarOffset + sizes.tabBar : Math.max(bottom, spacing.sm);
  return coveredHeight + spacing.md;
}
