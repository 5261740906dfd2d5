import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ChoiceProps } from './choice-props';
import { ChoiceOption } from './ChoiceOption';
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
          <ChoiceOption
            key={option.value}
            label={option.label}
            isSelected={isSelected}
            textVariant="footnoteStrong"
            textColor={isSelected ? 'textPrimary' : 'textSecondary'}
            style={[styles.target, !isLargeText && styles.equalWidth]}
            surfaceStyle={[styles.segment, isSelected && styles.selectedSegment]}
            onPress={() => onChange(option.value)}
          />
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
