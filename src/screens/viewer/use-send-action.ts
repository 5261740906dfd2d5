import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ViewerAction } from './viewer-props';
import type { LibraryItem, TemporaryItem, ViewerItem } from '../../services/viewer/viewer-item';
import { useAccount, useServices } from '../../state/services-context';
import { useUnmountSignal } from '../../state/use-unmount-signal';
import { useErrorToast } from '../common/use-error-toast';
import { useSendFile } from '../downloads/use-send-file';

/** The action that hands `item` to another app. Render `dialog` beside the viewer. */
export function useSendAction(item: ViewerItem): { action: ViewerAction; dialog: ReactNode } {
  const { t } = useTranslation('viewer');
  const { contentLoader } = useAccount();
  const { shareSheet } = useServices().adapters;
  const { sendFile, dialog } = useSendFile();
  // The other app may read the file after the share sheet has closed, so it is kept until unmount.
  const getSignal = useUnmountSignal();
  const { mutate: sendLocalItem, isPending } = useMutation({
    mutationFn: async (localItem: LibraryItem | TemporaryItem) =>
      shareSheet.shareFile(await contentLoader.exportFile(localItem, { signal: getSignal() })),
    onError: useErrorToast(),
  });

  const onPress = () => (item.source === 'cloud' ? sendFile(item.file) : sendLocalItem(item));
  return {
    action: { icon: 'share-outline', label: t('send'), isLoading: isPending, onPress },
    dialog,
  };
}
