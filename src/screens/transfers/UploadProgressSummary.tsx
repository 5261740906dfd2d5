import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { UploadTile } from './UploadTile';
import { Icon } from '../../components/Icon';
import { ProgressBar } from '../../components/ProgressBar';
import { ProgressRing } from '../../components/ProgressRing';
import { Text } from '../../components/Text';
import { formatBytes } from '../../lib/format-bytes';
import type { UploadStatus } from '../../services/transfers/upload-status';
import { useIsOnline } from '../../state/device';
import { type QueuedUpload, useUploadProgress } from '../../state/uploads';
import { sizes, spacing } from '../../theme/tokens';
import { useIsNarrowWindow } from '../files/use-is-narrow-window';

interface UploadProgressSummaryProps {
  status: UploadStatus;
  upload: QueuedUpload;
}

/** The bar follows `upload`, and the ring follows the whole queue. */
export function UploadProgressSummary({ status, upload }: UploadProgressSummaryProps): ReactNode {
  const { t } = useTranslation('transfers');
  const { sentBytes, sentBytesById, bytesPerSecond } = useUploadProgress((progress) => progress);
  const isWaiting = !useIsOnline() || status.isWaitingForServer;
  const totalBytes = status.completedBytes + status.queuedBytes;

  const amount =
    status.queuedCount > 1
      ? t('card.remaining', { count: status.queuedCount })
      : t('bytes', { sentSize: formatBytes(sentBytes), totalSize: formatBytes(totalBytes) });
  const isNarrow = useIsNarrowWindow();
  const detail =
    bytesPerSecond && !isNarrow
      ? t('card.speed', { amount, size: formatBytes(bytesPerSecond) })
      : amount;

  return (
    <>
      <UploadTile upload={upload} />
      <View style={styles.text}>
        <Text variant="subheadStrong" numberOfLines={1} ellipsizeMode="middle">
          {upload.name}
        </Text>
        <ProgressBar
          size="small"
          progress={(sentBytesById[upload.id] ?? 0) / Math.max(upload.sizeBytes, 1)}
          label={upload.name}
        />
        <Text variant="caption" color="textSecondary" isTabular>
          {isWaiting ? t('card.waiting') : detail}
        </Text>
      </View>
      <ProgressRing
        size={sizes.touchTarget}
        progress={sentBytes / Math.max(totalBytes, 1)}
        label={t('progress')}
      >
        {isWaiting ? <Icon name="cloud-offline-outline" size="sm" color="textSecondary" /> : null}
      </ProgressRing>
    </>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, gap: spacing.xs },
});
