import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import type { IconName } from '../../components/Icon';
import { ContentError, type ContentFailure } from '../../services/files/content-error';
import { LoadErrorState } from '../common/LoadErrorState';

const FAILURE_ICONS: Partial<Record<ContentFailure, IconName>> = {
  empty_file: 'document-outline',
  password_protected: 'lock-closed-outline',
  preview_needs_connection: 'cloud-offline-outline',
  unsupported_type: 'document-outline',
};
const RETRYABLE_FAILURES: readonly ContentFailure[] = ['device_storage_full', 'preview_closed'];

interface ContentFailureStateProps {
  error: unknown;
  onRetry: () => void;
  onOpenElsewhere?: () => void;
}

/** Offers a retry for a failed transfer, and another app for content that cannot be shown. */
export function ContentFailureState({
  error,
  onRetry,
  onOpenElsewhere,
}: ContentFailureStateProps): ReactNode {
  const { t } = useTranslation('viewer');
  if (!(error instanceof ContentError)) return <LoadErrorState error={error} onRetry={onRetry} />;

  const { failure } = error;
  // Only a locked file cannot be handed to another app.
  const needsMoveOut = failure === 'unsupported_type' && !onOpenElsewhere;
  const text = {
    title: t(`failures.${failure}.title`),
    message: needsMoveOut ? t('moveOutHint') : t(`failures.${failure}.message`),
  };
  if (RETRYABLE_FAILURES.includes(failure)) return <ErrorState {...text} onRetry={onRetry} />;
  const action =
    onOpenElsewhere && failure !== 'empty_file'
      ? { label: t('openElsewhere'), onPress: onOpenElsewhere }
      : undefined;
  return (
    <EmptyState {...text} icon={FAILURE_ICONS[failure] ?? 'alert-circle-outline'} action={action} />
  );
}
