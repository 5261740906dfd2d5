import { type ReactNode, useState } from 'react';

import { DownloadDialog } from './DownloadDialog';
import type { CloudFile } from '../../services/downloads/download-cache';
import { useAccount, useServices } from '../../state/services-context';
import { useErrorToast } from '../common/use-error-toast';

/** Hands a cloud file to another app. The caller renders `dialog` at screen level. */
export function useSendFile(): { sendFile: (file: CloudFile) => void; dialog: ReactNode } {
  const { downloads } = useAccount();
  const { shareSheet } = useServices().adapters;
  const showError = useErrorToast();
  const [downloadingFile, setDownloadingFile] = useState<CloudFile | null>(null);

  async function shareOrDownload(file: CloudFile) {
    const fileUri = await downloads.findFile(file);
    if (fileUri) await shareSheet.shareFile(fileUri, file.mimeType ?? undefined);
    else setDownloadingFile(file);
  }

  function sendFile(file: CloudFile) {
    shareOrDownload(file).catch(showError);
  }

  const dialog = downloadingFile && (
    <DownloadDialog
      file={downloadingFile}
      onDismissed={(isDownloaded) => {
        setDownloadingFile(null);
        if (isDownloaded) sendFile(downloadingFile);
      }}
    />
  );
  return { sendFile, dialog };
}
