import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../theme/themed-styles';
import { radii, spacing } from '../../theme/tokens';

const HALO_DIAMETERS = [220, 330, 440];

/** A decorative panel that takes the height that the step's text and controls leave. */
export function IllustrationPanel({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.panel}>
      {HALO_DIAMETERS.map((diameter) => (
        <View key={diameter} style={[styles.halo, { width: diameter, height: diameter }]} />
      ))}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    flexGrow: 1,
    flexBasis: 0,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    padding: spacing.lg,
    borderRadius: radii.group,
    backgroundColor: colors.accentSurface,
  },
  halo: {
    position: 'absolute',
    borderRadius: radii.capsule,
    backgroundColor: colors.accent,
    opacity: 0.09,
  },
}));
