import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { ProgressBar } from '../../components/ProgressBar';
import { formatBytes } from '../../lib/format-bytes';
import {
  type BackupItem,
  type SkipReason,
  useBackUpAssetsMutation,
  useUploadedBytes,
} from '../../state/backup';
import { sizes } from '../../theme/tokens';
import { AssetThumbnail } from '../common/AssetThumbnail';
import { useErrorToast } from '../common/use-error-toast';

export function BackupItemRow({ item }: { item: BackupItem }): ReactNode {
  if (item.state === 'queued' || item.state === 'verified') return <ProgressRow item={item} />;
  return <SkippedRow item={item} skipReason={item.state} />;
}

function ProgressRow({ item }: { item: BackupItem }): ReactNode {
  const { t } = useTranslation('backup');
  const uploadedBytes = useUploadedBytes(item.assetId) ?? item.uploadedBytes;

  return (
    <ListRow
      leading={
        <AssetThumbnail
          assetId={item.assetId}
          mediaType={item.mediaType}
          size={sizes.touchTarget}
        />
      }
      title={item.fileName}
      subtitle={t(`item.${getUploadPhase(uploadedBytes, item.sizeBytes)}`, {
        uploadedSize: formatBytes(uploadedBytes),
        size: formatBytes(item.sizeBytes),
      })}
    >
      {uploadedBytes > 0 && (
        <ProgressBar size="small" progress={uploadedBytes / item.sizeBytes} label={item.fileName} />
      )}
    </ListRow>
  );
}

function getUploadPhase(
  uploadedBytes: number,
  sizeBytes: number,
): 'waiting' | 'uploading' | 'verifying' {
  if (uploadedBytes === 0) return 'waiting';
  return uploadedBytes < sizeBytes ? 'uploading' : 'verifying';
}

function SkippedRow({ item, skipReason }: { item: BackupItem; skipReason: SkipReason }): ReactNode {
  const { t } = useTranslation('backup');
  const backUpAssets = useBackUpAssetsMutation();
  const showError = useErrorToast();
  const actionName = skipReason === 'trashed' || skipReason === 'deleted' ? 'backUp' : 'retry';

  return (
    <ListRow
      leading={
        <AssetThumbnail
          assetId={item.assetId}
          mediaType={item.mediaType}
          size={sizes.touchTarget}
        />
      }
      title={item.fileName}
      subtitle={t(`skipReasons.${skipReason}`)}
      trailing={
        <Button
          variant="text"
          size="small"
          label={t(`item.${actionName}`)}
          accessibilityLabel={t(`item.${actionName}Named`, { name: item.fileName })}
          onPress={() => backUpAssets.mutate([item.assetId], { onError: showError })}
        />
      }
    />
  );
}
