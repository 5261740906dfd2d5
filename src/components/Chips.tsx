import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { ChoiceProps } from './choice-props';
import { ChoiceOption } from './ChoiceOption';
import { createThemedStyles } from '../theme/themed-styles';
import { gutters, radii, spacing } from '../theme/tokens';

interface ChipsProps<Value extends string | number> extends ChoiceProps<Value> {
  /** Horizontal padding inside the scrolling area. */
  gutter?: number;
}

/** A horizontally scrolling choice that keeps the selected chip in view. */
export function Chips<Value extends string | number>({
  options,
  value,
  onChange,
  gutter = gutters.list,
}: ChipsProps<Value>): ReactNode {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  const [viewportWidth, setViewportWidth] = useState(0);
  const [centersByValue, setCentersByValue] = useState<Partial<Record<Value, number>>>({});
  const scrollOffset = Math.max(0, (centersByValue[value] ?? 0) - viewportWidth / 2);

  useEffect(() => {
    scrollRef.current?.scrollTo({ x: scrollOffset, animated: !isMotionReduced });
  }, [scrollOffset, isMotionReduced]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="radiogroup"
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      onLayout={(event) => setViewportWidth(event.nativeEvent.layout.width)}
      style={styles.viewport}
      contentContainerStyle={[styles.content, { paddingHorizontal: gutter }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <ChoiceOption
            key={option.value}
            label={option.label}
            isSelected={isSelected}
            textVariant="footnoteMedium"
            textColor={isSelected ? 'background' : 'textSecondary'}
            style={styles.target}
            surfaceStyle={[styles.chip, isSelected && styles.selectedChip]}
            onPress={() => onChange(option.value)}
            onLayout={({ nativeEvent: { layout } }) =>
              setCentersByValue((centers) => ({
                ...centers,
                [option.value]: layout.x + layout.width / 2,
              }))
            }
          />
        );
      })}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  viewport: { flexGrow: 0, flexShrink: 0 },
  content: { gap: spacing.sm },
  target: { justifyContent: 'center', paddingVertical: spacing.xs },
  chip: {
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.capsule,
    borderWidth: 1,
    borderColor: colors.borderStrong,
  },
  selectedChip: { borderColor: colors.textPrimary, backgroundColor: colors.textPrimary },
}));
