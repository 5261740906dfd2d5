import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PageBody } from './PageBody';
import { EmptyState } from '../../components/EmptyState';
import { PromptDialog } from '../../components/PromptDialog';

interface PdfPasswordPromptProps {
  isLocked: boolean;
  isRetry: boolean;
  onSubmit: (password: string) => void;
}

export function PdfPasswordPrompt({
  isLocked,
  isRetry,
  onSubmit,
}: PdfPasswordPromptProps): ReactNode {
  const { t } = useTranslation('viewer');
  const [isDismissed, setIsDismissed] = useState(false);
  const text = { title: t('document.lockedTitle'), message: t('document.lockedMessage') };

  return (
    <>
      {isLocked && isDismissed && (
        <PageBody>
          <EmptyState
            {...text}
            icon="lock-closed-outline"
            action={{ label: t('document.enterPassword'), onPress: () => setIsDismissed(false) }}
          />
        </PageBody>
      )}
      <PromptDialog
        {...text}
        isVisible={isLocked && !isDismissed}
        onClose={() => setIsDismissed(true)}
        label={t('document.password')}
        confirmLabel={t('document.unlock')}
        error={isRetry ? t('document.wrongPassword') : undefined}
        onSubmit={onSubmit}
        isSecure
      />
    </>
  );
}
