import type { ReactNode } from 'react';

import type { Action } from './action';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { useBottomInset } from './use-bottom-inset';
import { createThemedStyles } from '../theme/themed-styles';
import { radii, shadows, sizes, spacing } from '../theme/tokens';

const EDGE_OFFSET = 20;

/** The padding that a list adds to `useBottomInset` so that its last row clears the button. */
export const ADD_BUTTON_CLEARANCE = sizes.addButton + spacing.md;

export function AddButton({ label, onPress }: Action): ReactNode {
  const styles = useStyles();
  const bottom = useBottomInset();
  return (
    <Touchable
      aria-label={label}
      haptic="light"
      onPress={onPress}
      style={[styles.button, { bottom }]}
    >
      <Icon name="add" size="lg" color="onAccent" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    position: 'absolute',
    end: EDGE_OFFSET,
    width: sizes.addButton,
    height: sizes.addButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.capsule,
    backgroundColor: colors.accent,
    boxShadow: shadows.accentGlow,
  },
}));
