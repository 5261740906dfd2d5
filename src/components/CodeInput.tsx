import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FieldError } from './FieldError';
import { Input } from './Input';
import { Text } from './Text';
import { useFieldStyles } from './use-field-styles';
import { opacities, spacing } from '../theme/tokens';

const CODE_LENGTH = 6;
const BOX_HEIGHT = 56;

interface CodeInputProps {
  /** Read by screen readers; not displayed. */
  label: string;
  value: string;
  onChangeText: (code: string) => void;
  onComplete: (code: string) => void;
  error?: string;
  disabled?: boolean;
}

/** A whole code that is pasted after `previousCode` replaces it. */
function parseCode(text: string, previousCode: string): string {
  const digits = text.replace(/\D/g, '');
  const addedDigits = digits.slice(previousCode.length);
  return (addedDigits.length >= CODE_LENGTH ? addedDigits : digits).slice(0, CODE_LENGTH);
}

/** Six boxes under one transparent input, so that paste, autofill and backspace work natively. */
export function CodeInput({
  label,
  value,
  onChangeText,
  onComplete,
  error,
  disabled = false,
}: CodeInputProps): ReactNode {
  const fieldStyles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = Math.min(value.length, CODE_LENGTH - 1);

  // `maxLength` would truncate a pasted "123 456", and `editable={false}` would close the keyboard.
  function handleChangeText(text: string) {
    const code = parseCode(text, value);
    if (disabled || code === value) return;
    onChangeText(code);
    if (code.length === CODE_LENGTH) onComplete(code);
  }

  return (
    <View style={fieldStyles.field}>
      <View>
        <View aria-hidden style={[styles.boxes, disabled && styles.disabled]}>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                fieldStyles.frame,
                styles.box,
                Boolean(error) && fieldStyles.invalid,
                isFocused && !error && index === activeIndex && fieldStyles.focused,
              ]}
            >
              <Text variant="monoLarge">{value[index]}</Text>
            </View>
          ))}
        </View>
        <Input
          aria-label={label}
          value={value}
          onChangeText={handleChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoFocus
          autoComplete="one-time-code"
          inputMode="numeric"
          caretHidden
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      {error ? <FieldError message={error} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: { flex: 1, minHeight: BOX_HEIGHT, justifyContent: 'center' },
  disabled: { opacity: opacities.disabled },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { color: 'transparent', opacity: 0.02 },
});
