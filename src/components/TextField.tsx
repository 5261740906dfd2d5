import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FieldError } from './FieldError';
import { IconButton } from './IconButton';
import { Input, type InputProps } from './Input';
import { Text } from './Text';
import { useFieldStyles } from './use-field-styles';

// Without these, the keyboard would alter and learn a secret while it is revealed.
const secureInputProps = { autoCapitalize: 'none', autoCorrect: false, spellCheck: false } as const;

interface TextFieldProps extends Omit<InputProps, 'secureTextEntry'> {
  label: string;
  error?: string;
  /** Shown below the field while there is no error. */
  hint?: string;
  /** Masks the text and adds a button that reveals it. */
  isSecure?: boolean;
}

export function TextField({
  label,
  error,
  hint,
  isSecure = false,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { t } = useTranslation('common');
  const styles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <View style={styles.field}>
      <Text variant="footnoteMedium" color="textSecondary">
        {label}
      </Text>
      <View style={[styles.frame, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        <Input
          aria-label={label}
          secureTextEntry={isSecure && !isRevealed}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...(isSecure && secureInputProps)}
          {...inputProps}
        />
        {isSecure && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={isRevealed ? t('secureField.hide') : t('secureField.show')}
            color="textTertiary"
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? (
        <Text variant="footnote" color="textTertiary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
