import { type ReactNode, useCallback, useSyncExternalStore } from 'react';
import { View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { Logo } from '../../components/Logo';
import { useServices } from '../../state/services-context';
import { createThemedStyles } from '../../theme/themed-styles';

/**
 * On iOS, the screen guard blurs only the root view, and sheets, dialogs and full-screen video are
 * presented above that. This covers them too. On Android they inherit the window's secure flag.
 */
export function AppSwitcherCover(): ReactNode {
  const styles = useStyles();
  const { device } = useServices().adapters;
  const appState = useSyncExternalStore(
    useCallback((listener) => device.addAppStateListener(listener), [device]),
    () => device.getAppState(),
  );
  if (device.platform !== 'ios' || appState === 'active') return null;
  return (
    <FullWindowOverlay>
      <View testID="app-switcher-cover" style={styles.cover}>
        <Logo hasWordmark />
      </View>
    </FullWindowOverlay>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cover: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accentSurface,
  },
}));
