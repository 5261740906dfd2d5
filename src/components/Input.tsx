import type { ReactNode, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { useFieldStyles } from './use-field-styles';
import { useTheme } from '../theme/ThemeProvider';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A themed TextInput with no frame or label. Forms use TextField. */
export function Input({ style, ...props }: InputProps): ReactNode {
  const { colors, scheme } = useTheme();
  const styles = useFieldStyles();
  return (
    <TextInput
      keyboardAppearance={scheme}
      placeholderTextColor={colors.textTertiary}
      selectionColor={colors.accent}
      cursorColor={colors.accentText}
      style={[styles.input, style]}
      {...props}
    />
  );
}
