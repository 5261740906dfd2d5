import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField } from '../../components/TextField';
import {
  isPassphraseLongEnough,
  MIN_PASSPHRASE_LENGTH,
} from '../../services/private-area/passphrase-keys';

/** A form shows only the fields that it needs. */
export const EMPTY_PASSPHRASE_VALUES = { currentPassphrase: '', passphrase: '', confirmation: '' };
export type PassphraseValues = typeof EMPTY_PASSPHRASE_VALUES;

interface PassphraseFieldProps {
  control: Control<PassphraseValues>;
  name: keyof PassphraseValues;
  label: string;
  enterKeyHint: 'next' | 'done';
  onSubmitEditing: () => void;
  autoFocus?: boolean;
}

export function PassphraseField({ control, name, ...inputProps }: PassphraseFieldProps): ReactNode {
  const { t } = useTranslation('privateArea', { keyPrefix: 'passphrase' });
  const limits = { minLength: MIN_PASSPHRASE_LENGTH };

  function validateValue(value: string, { passphrase }: PassphraseValues) {
    switch (name) {
      case 'currentPassphrase':
        return value !== '' || t('required');
      case 'passphrase':
        return isPassphraseLongEnough(value) || t('tooShort', limits);
      case 'confirmation':
        return value.normalize('NFC') === passphrase.normalize('NFC') || t('mismatch');
    }
  }

  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name, rules: { validate: validateValue } });

  return (
    <TextField
      {...inputProps}
      ref={ref}
      isSecure
      // Autofill would open the area to anyone who can unlock the phone.
      autoComplete="off"
      hint={name === 'passphrase' ? t('hint', limits) : undefined}
      error={fieldState.error?.message}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
    />
  );
}
