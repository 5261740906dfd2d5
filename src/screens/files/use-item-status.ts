import { useTranslation } from 'react-i18next';

import type { FileItem } from '../../services/files/file-item';
import { useIsOnline } from '../../state/device';
import { useIsItemPending } from '../../state/file-mutations';
import type { ColorName } from '../../theme/colors';

/** Returns the text that replaces an item's size and age, if it needs attention. */
export function useItemStatus(item: FileItem): { text: string; color: ColorName } | undefined {
  const { t } = useTranslation('files');
  const isPending = useIsItemPending(item.id);
  const isOnline = useIsOnline();
  // Online a mutation is pending for only a moment, and the text would flicker.
  if (isPending && !isOnline) return { text: t('status.pending'), color: 'accentText' };
  return item.isCorrupt ? { text: t('status.corrupt'), color: 'danger' } : undefined;
}
