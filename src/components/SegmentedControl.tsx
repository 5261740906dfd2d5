import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ChoiceProps } from './choice-props';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { createThemedStyles } from '../theme/themed-styles';
import { radii, spacing } from '../theme/tokens';
import { useLargeText } from '../theme/use-large-text';

export function SegmentedControl<Value extends string | number>({
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  const styles = useStyles();
  const isLargeText = useLargeText();
  return (
    <View role="radiogroup" style={[styles.track, !isLargeText && styles.row]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            haptic="light"
            onPress={() => onChange(option.value)}
            style={[styles.target, !isLargeText && styles.equalWidth]}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <Text
                variant="footnoteStrong"
                color={isSelected ? 'textPrimary' : 'textSecondary'}
                align="center"
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { borderRadius: radii.lg, backgroundColor: colors.controlBackground },
  row: { flexDirection: 'row' },
  target: { padding: spacing.xs },
  equalWidth: { flex: 1 },
  segment: { flexGrow: 1, justifyContent: 'center', padding: spacing.xs, borderRadius: radii.md },
  selectedSegment: { backgroundColor: colors.cardBackground },
}));
