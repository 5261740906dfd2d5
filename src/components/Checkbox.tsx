import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { createThemedStyles } from '../theme/themed-styles';
import { iconSizes, radii } from '../theme/tokens';

interface CheckboxProps {
  isChecked: boolean | 'mixed';
  isOnMedia?: boolean;
}

/** Only the circle: the row or tile around it is the touch target and carries the checked state. */
export function Checkbox({ isChecked, isOnMedia = false }: CheckboxProps): ReactNode {
  const styles = useStyles();
  return (
    <View
      aria-hidden
      style={[styles.circle, isOnMedia && styles.onMedia, isChecked && styles.checked]}
    >
      {isChecked && (
        <Icon name={isChecked === 'mixed' ? 'remove' : 'checkmark'} size="sm" color="onAccent" />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  circle: {
    width: iconSizes.md,
    height: iconSizes.md,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.capsule,
    borderWidth: 1.5,
    borderColor: colors.textTertiary,
  },
  onMedia: { borderColor: colors.onMedia, backgroundColor: colors.backdrop },
  checked: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
