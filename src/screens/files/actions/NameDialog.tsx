import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PromptDialog } from '../../../components/PromptDialog';
import { validateItemName } from '../../../services/files/item-names';

interface NameDialogProps {
  isVisible: boolean;
  title: string;
  confirmLabel: string;
  initialValue?: string;
  listSiblingNames: () => string[];
  onSubmit: (name: string) => void;
  onClose: () => void;
}

export function NameDialog({ listSiblingNames, ...dialogProps }: NameDialogProps): ReactNode {
  const { t } = useTranslation('files');

  function validateName(name: string) {
    const error = validateItemName(name, listSiblingNames());
    return error ? t(`name.errors.${error}`) : undefined;
  }

  return <PromptDialog {...dialogProps} label={t('name.label')} validate={validateName} />;
}
