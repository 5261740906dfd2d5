import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';

interface EmptyFolderProps {
  isRoot: boolean;
  /** Undefined for a user who may only view the folder. */
  onUpload?: () => void;
}

export function EmptyFolder({ isRoot, onUpload }: EmptyFolderProps): ReactNode {
  const { t } = useTranslation('files');
  const textKey = isRoot ? 'emptyRoot' : 'emptyFolder';
  return (
    <EmptyState
      icon="folder-open-outline"
      title={t(`${textKey}.title`)}
      message={t(`${textKey}.message`)}
      action={onUpload && { label: t('upload'), onPress: onUpload }}
    />
  );
}
