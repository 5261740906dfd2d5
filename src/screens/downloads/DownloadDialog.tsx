import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '../../components/Dialog';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { formatBytes } from '../../lib/format-bytes';
import type { CloudFile } from '../../services/downloads/download-cache';
import { useAccount } from '../../state/services-context';
import { useErrorToast } from '../common/use-error-toast';

interface DownloadDialogProps {
  file: CloudFile;
  /** Called once the dialog has left the screen, when iOS can present the share sheet. */
  onDismissed: (isDownloaded: boolean) => void;
}

/** Downloads `file` into the cache, and closes itself when that ends. */
export function DownloadDialog({ file, onDismissed }: DownloadDialogProps): ReactNode {
  const { t } = useTranslation(['downloads', 'common']);
  const { downloads } = useAccount();
  const showError = useErrorToast();
  const [status, setStatus] = useState<'downloading' | 'downloaded' | 'stopped'>('downloading');
  const [receivedBytes, setReceivedBytes] = useState(0);
  const [isShown, setIsShown] = useState(false);
  const isDownloading = status === 'downloading';

  useEffect(() => {
    if (!isDownloading) return;
    const controller = new AbortController();
    const { signal } = controller;
    downloads.fetchFile(file, { signal, onProgress: setReceivedBytes }).then(
      () => setStatus(signal.aborted ? 'stopped' : 'downloaded'),
      (error: unknown) => {
        if (!signal.aborted) showError(error);
        setStatus('stopped');
      },
    );
    return () => controller.abort();
  }, [downloads, file, isDownloading, showError]);

  return (
    <Dialog
      // A modal that is hidden before it has been shown reports no dismissal.
      isVisible={isDownloading || !isShown}
      onShown={() => setIsShown(true)}
      onClose={() => setStatus('stopped')}
      onDismissed={() => onDismissed(status === 'downloaded')}
      title={t('send.title')}
      message={file.name}
      cancelLabel={t('common:cancel')}
    >
      <ProgressBar
        progress={receivedBytes / Math.max(file.sizeBytes, 1)}
        label={t('send.progress')}
      />
      <Text variant="footnote" color="textSecondary" isTabular>
        {t('send.bytes', {
          receivedSize: formatBytes(receivedBytes),
          totalSize: formatBytes(file.sizeBytes),
        })}
      </Text>
    </Dialog>
  );
}
