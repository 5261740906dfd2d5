import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProgressRing } from '../../components/ProgressRing';
import { Spinner } from '../../components/Spinner';
import { createThemedStyles, getFloatingStyle } from '../../theme/themed-styles';
import { radii, spacing } from '../../theme/tokens';

/** A spinner, which becomes a ring once `progress` is above 0. */
export function PageProgress({ progress = 0 }: { progress?: number }): ReactNode {
  const { t } = useTranslation('viewer');
  const styles = useStyles();
  return (
    <View style={styles.overlay}>
      <View style={styles.badge}>
        {progress > 0 ? <ProgressRing progress={progress} label={t('opening')} /> : <Spinner />}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  overlay: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  badge: { ...getFloatingStyle(colors), padding: spacing.md, borderRadius: radii.capsule },
}));
