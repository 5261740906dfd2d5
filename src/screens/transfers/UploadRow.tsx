import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { UploadTile } from './UploadTile';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { ProgressBar } from '../../components/ProgressBar';
import { formatBytes } from '../../lib/format-bytes';
import { useAccount } from '../../state/services-context';
import { type QueuedUpload, useUploadProgress } from '../../state/uploads';
import { useErrorToast } from '../common/use-error-toast';

export function UploadRow({ upload }: { upload: QueuedUpload }): ReactNode {
  const { t } = useTranslation('transfers');
  const { id, name, state, sizeBytes } = upload;
  const sentBytes = useUploadProgress((progress) => progress.sentBytesById[id]);
  const isSending = state === 'queued' && sentBytes !== undefined;
  const isCompleted = state === 'completed';

  function getSubtitle(): string {
    const size = formatBytes(sizeBytes);
    if (upload.failure) return t(`failures.${upload.failure}`);
    if (upload.savedName) return t('row.savedAs', { name: upload.savedName });
    if (upload.kind === 'folder') return t('row.emptyFolder');
    if (isSending) return t('bytes', { sentSize: formatBytes(sentBytes), totalSize: size });
    return isCompleted ? size : t('row.waiting', { size });
  }

  return (
    <ListRow
      leading={<UploadTile upload={upload} />}
      title={name}
      subtitle={getSubtitle()}
      subtitleColor={upload.failure ? 'danger' : undefined}
      indicators={
        isCompleted && <Icon name="checkmark-circle" color="success" label={t('row.completed')} />
      }
      trailing={!isCompleted && <UploadControls upload={upload} />}
    >
      {isSending && (
        <ProgressBar size="small" progress={sentBytes / Math.max(sizeBytes, 1)} label={name} />
      )}
    </ListRow>
  );
}

function UploadControls({ upload: { id, name, state } }: { upload: QueuedUpload }): ReactNode {
  const { t } = useTranslation('transfers');
  const { uploadQueue } = useAccount();
  const showError = useErrorToast();
  return (
    <>
      {state === 'failed' && (
        <IconButton
          icon="refresh"
          color="accentText"
          label={t('row.retry', { name })}
          onPress={() => void uploadQueue.retryUploads(id).catch(showError)}
        />
      )}
      <IconButton
        icon="close"
        color="textTertiary"
        label={t('row.cancel', { name })}
        onPress={() => void uploadQueue.cancelUploads(id).catch(showError)}
      />
    </>
  );
}
