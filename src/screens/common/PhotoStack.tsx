import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PhotoPrint } from './PhotoPrint';
import { Icon, type IconName } from '../../components/Icon';
import { createThemedStyles } from '../../theme/themed-styles';
import { radii, shadows, spacing } from '../../theme/tokens';

const FRONT_PRINT_WIDTH = 124;
const BACK_PRINT_WIDTH = 96;

/** A decorative fan of three drawn photos. */
export function PhotoStack({ badgeIcon }: { badgeIcon: IconName }): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.stack}>
      <PhotoPrint scene="coast" width={BACK_PRINT_WIDTH} style={styles.leftPrint} />
      <PhotoPrint scene="hills" width={BACK_PRINT_WIDTH} style={styles.rightPrint} />
      <PhotoPrint scene="sunset" width={FRONT_PRINT_WIDTH} />
      <View style={styles.badge}>
        <Icon name={badgeIcon} size="lg" color="onAccent" />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  stack: { alignItems: 'center', justifyContent: 'center', paddingVertical: spacing.xl },
  leftPrint: { position: 'absolute', transform: [{ rotate: '-11deg' }, { translateX: -76 }] },
  rightPrint: { position: 'absolute', transform: [{ rotate: '11deg' }, { translateX: 76 }] },
  badge: {
    position: 'absolute',
    bottom: 0,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.md,
    borderRadius: radii.capsule,
    backgroundColor: colors.accent,
    boxShadow: shadows.accentGlow,
  },
}));
