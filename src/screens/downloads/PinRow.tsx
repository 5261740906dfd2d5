import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { formatBytes } from '../../lib/format-bytes';
import { isPinDeferred, type Pin } from '../../services/downloads/offline-state';
import { useIsOnline } from '../../state/device';
import { useOfflineState } from '../../state/downloads';
import { getErrorMessage } from '../../state/error-messages';
import { useAccount } from '../../state/services-context';
import { sizes } from '../../theme/tokens';
import { useErrorToast } from '../common/use-error-toast';
import { FileThumbnail } from '../files/FileThumbnail';

export function PinRow({ pin, onPress }: { pin: Pin; onPress: () => void }): ReactNode {
  const { t } = useTranslation('downloads');
  const { item } = pin;
  const { offlineFiles } = useAccount();
  const isOnline = useIsOnline();
  const showError = useErrorToast();
  const error = useOfflineState(({ errorsByPinId }) => errorsByPinId[item.id]);
  const isDeferred = useOfflineState((state) => isPinDeferred(state, item.id));

  function getSubtitle(): string {
    const size = formatBytes(pin.sizeBytes);
    if (pin.isComplete) {
      return item.kind === 'folder' ? t('pin.folder', { count: pin.fileCount, size }) : size;
    }
    if (error) return getErrorMessage(error);
    if (!isOnline) return t('pin.waiting');
    if (isDeferred) return t('pin.waitingForWifi');
    return t('pin.downloading', { count: Math.max(pin.missingCount, 1) });
  }

  return (
    <ListRow
      leading={<FileThumbnail item={item} size={sizes.tile} />}
      title={item.name}
      subtitle={getSubtitle()}
      subtitleColor={error && !pin.isComplete ? 'danger' : undefined}
      onPress={onPress}
      trailing={
        <IconButton
          icon="remove-circle-outline"
          color="textTertiary"
          label={t('pin.remove', { name: item.name })}
          onPress={() => void offlineFiles.unpinItems([item.id]).catch(showError)}
        />
      }
    />
  );
}
