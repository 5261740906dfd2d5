import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { canReadLibrary } from '../../services/media-permission';
import { useBackupStatus } from '../../state/backup';
import { useMediaPermission } from '../../state/library';

interface NoSuggestionsRowProps {
  isScanFinished: boolean;
  onPress: () => void;
}

/** Says why Cleanup suggests nothing. */
export function NoSuggestionsRow({ isScanFinished, onPress }: NoSuggestionsRowProps): ReactNode {
  const { t } = useTranslation('cleanup', { keyPrefix: 'suggestions' });
  const hasPhotoAccess = canReadLibrary(useMediaPermission());
  const hasQueuedItems = useBackupStatus((status) => status.queuedCount > 0);
  const emptyReason = hasQueuedItems ? 'awaitingBackup' : 'empty';
  const reason = isScanFinished && hasPhotoAccess ? emptyReason : 'notScanned';
  return (
    <ListRow
      leading={<IconTile icon="sparkles-outline" />}
      title={t(`${reason}.title`)}
      subtitle={t(`${reason}.message`)}
      hasChevron
      onPress={onPress}
    />
  );
}
