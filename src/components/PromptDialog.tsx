import { useEffect, type ReactNode } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';

import { Dialog } from './Dialog';
import type { OverlayControlProps } from './Overlay';
import { TextField } from './TextField';

interface PromptDialogProps extends OverlayControlProps {
  title: string;
  message?: string;
  label: string;
  confirmLabel: string;
  initialValue?: string;
  /** Returns the message for an invalid value. */
  validate?: (value: string) => string | undefined;
  /** Receives the trimmed value, or the exact value when `isSecure` is set. */
  onSubmit: (value: string) => void;
  /** The failure of the last submission. */
  error?: string;
  isLoading?: boolean;
  isSecure?: boolean;
}

export function PromptDialog({
  label,
  confirmLabel,
  initialValue = '',
  validate,
  onSubmit,
  error,
  isLoading = false,
  isSecure = false,
  ...dialogProps
}: PromptDialogProps): ReactNode {
  const { control, handleSubmit, reset } = useForm({ defaultValues: { text: initialValue } });
  const normalizeText = (text: string) => (isSecure ? text : text.trim());
  const isEmpty = normalizeText(useWatch({ control, name: 'text' })) === '';
  const { isVisible } = dialogProps;

  useEffect(() => {
    if (isVisible) reset({ text: initialValue });
  }, [isVisible, initialValue, reset]);

  function submitForm() {
    if (isEmpty || isLoading) return;
    void handleSubmit(({ text }) => onSubmit(normalizeText(text)))();
  }

  return (
    <Dialog
      {...dialogProps}
      confirm={{ label: confirmLabel, onPress: submitForm, isLoading, disabled: isEmpty }}
    >
      <Controller
        control={control}
        name="text"
        rules={{ validate: (text) => validate?.(normalizeText(text)) }}
        render={({ field, fieldState }) => (
          <TextField
            label={label}
            value={field.value}
            onChangeText={field.onChange}
            onSubmitEditing={submitForm}
            error={fieldState.error?.message ?? error}
            isSecure={isSecure}
            autoFocus
            autoCorrect={false}
            selectTextOnFocus
            enterKeyHint="done"
            submitBehavior="submit"
          />
        )}
      />
    </Dialog>
  );
}
