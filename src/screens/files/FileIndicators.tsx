import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '../../components/Icon';
import type { FileItem } from '../../services/files/file-item';
import { useIsItemPending } from '../../state/file-mutations';
import { OfflineIndicator } from '../downloads/OfflineIndicator';

export function FileIndicators({ item }: { item: FileItem }): ReactNode {
  const { t } = useTranslation('files');
  const isPending = useIsItemPending(item.id);
  return (
    <>
      {isPending && (
        <Icon name="sync-outline" size="sm" color="accentText" label={t('status.pending')} />
      )}
      <OfflineIndicator itemId={item.id} />
      {item.isShared && (
        <Icon name="people-outline" size="sm" color="textTertiary" label={t('status.shared')} />
      )}
    </>
  );
}
