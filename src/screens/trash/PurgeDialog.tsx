import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '../../components/Dialog';
import type { OverlayControlProps } from '../../components/Overlay';
import { getNameAndCount } from '../files/describe-item';

interface PurgeDialogProps extends OverlayControlProps {
  target: readonly { name: string }[] | 'all';
  isPurging: boolean;
  onConfirm: () => void;
}

/** Confirms a permanent deletion from the trash of Files or of the private area. */
export function PurgeDialog({
  target,
  isPurging,
  onConfirm,
  ...dialogProps
}: PurgeDialogProps): ReactNode {
  const { t } = useTranslation('files', { keyPrefix: 'trash.purge' });
  return (
    <Dialog
      {...dialogProps}
      title={target === 'all' ? t('allTitle') : t('title', getNameAndCount(target))}
      message={t('message')}
      confirm={{
        label: t('action'),
        isDestructive: true,
        isLoading: isPurging,
        onPress: onConfirm,
      }}
    />
  );
}
