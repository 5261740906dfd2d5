import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { Dialog } from '../../components/Dialog';
import type { CleanupItem } from '../../state/cleanup';
import { useServices } from '../../state/services-context';

interface ConfirmRemovalDialogProps {
  isVisible: boolean;
  items: readonly CleanupItem[];
  onClose: () => void;
  /** Called after the dialog has left the screen, because iOS cannot show its own before that. */
  onConfirm: () => void;
}

export function ConfirmRemovalDialog({
  isVisible,
  items,
  onClose,
  onConfirm,
}: ConfirmRemovalDialogProps): ReactNode {
  const { t } = useTranslation('cleanup');
  const isConfirmed = useRef(false);

  function confirmRemoval() {
    isConfirmed.current = true;
    onClose();
  }

  function handleDismissed() {
    if (isConfirmed.current) onConfirm();
    isConfirmed.current = false;
  }

  return (
    <Dialog
      isVisible={isVisible}
      onClose={onClose}
      onDismissed={handleDismissed}
      title={t('confirm.title', { count: items.length })}
      message={t('confirm.message')}
      confirm={{ label: t('confirm.action'), isDestructive: true, onPress: confirmRemoval }}
    >
      <RemovalWarnings items={items} />
    </Dialog>
  );
}

function RemovalWarnings({ items }: { items: readonly CleanupItem[] }): ReactNode {
  const { t } = useTranslation('cleanup');
  const isIos = useServices().adapters.device.platform === 'ios';
  const favoriteCount = items.filter(({ isFavorite }) => isFavorite).length;
  const hasAssets = items.some(({ kind }) => kind !== 'download');
  return (
    <>
      {favoriteCount > 0 && (
        <Banner icon="heart" message={t('confirm.favorites', { count: favoriteCount })} />
      )}
      {isIos && (
        <Banner
          icon="cloud-outline"
          message={t(hasAssets ? 'confirm.iCloudPhotos' : 'confirm.iCloudDrive')}
        />
      )}
    </>
  );
}
