import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PromptDialog } from '../../../components/PromptDialog';
import { validateItemName } from '../../../services/files/item-names';
import { keepExtension } from '../../../services/files/keep-extension';

interface NameDialogProps {
  isVisible: boolean;
  title: string;
  confirmLabel: string;
  initialValue?: string;
  /** A file keeps the extension of `initialValue` unless the user types another. */
  isFile?: boolean;
  isLoading?: boolean;
  listSiblingNames: () => string[];
  onSubmit: (name: string) => void;
  onClose: () => void;
}

export function NameDialog({
  initialValue = '',
  isFile = false,
  listSiblingNames,
  onSubmit,
  ...dialogProps
}: NameDialogProps): ReactNode {
  const { t } = useTranslation('files');

  const completeName = (text: string) => (isFile ? keepExtension(text, initialValue) : text);

  function validateName(text: string) {
    const error = validateItemName(completeName(text), listSiblingNames());
    return error ? t(`name.errors.${error}`) : undefined;
  }

  return (
    <PromptDialog
      {...dialogProps}
      label={t('name.label')}
      initialValue={initialValue}
      validate={validateName}
      onSubmit={(text) => onSubmit(completeName(text))}
    />
  );
}
