import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';
import type { ColorName } from '../theme/colors';
import type { TextVariant } from '../theme/typography';

interface ChoiceOptionProps extends Pick<TouchableProps, 'onPress' | 'onLayout' | 'style'> {
  label: string;
  isSelected: boolean;
  textVariant: TextVariant;
  textColor: ColorName;
  /** Styles the visible shape, which is smaller than the touch target. */
  surfaceStyle: StyleProp<ViewStyle>;
}

/** One radio button of Chips or SegmentedControl. */
export function ChoiceOption({
  label,
  isSelected,
  textVariant,
  textColor,
  surfaceStyle,
  ...touchableProps
}: ChoiceOptionProps): ReactNode {
  return (
    <Touchable role="radio" aria-checked={isSelected} haptic="light" {...touchableProps}>
      <View style={surfaceStyle}>
        <Text variant={textVariant} color={textColor} align="center">
          {label}
        </Text>
      </View>
    </Touchable>
  );
}
