import { t } from 'i18next';

import type { FileAction } from '../files/actions/file-action';

interface TrashCallbacks<Item> {
  onRestore: (items: readonly Item[]) => void;
  onPurge: (items: readonly Item[]) => void;
}

/** The actions for one trashed item or a selection, in the trash of Files or of the private area. */
export function getTrashActions<Item>(
  items: readonly Item[],
  { onRestore, onPurge }: TrashCallbacks<Item>,
): FileAction[] {
  const disabled = items.length === 0;
  return [
    {
      icon: 'arrow-undo-outline',
      label: t('files:trash.restore'),
      disabled,
      onPress: () => onRestore(items),
    },
    {
      icon: 'trash-outline',
      label: t('files:trash.purge.action'),
      isDestructive: true,
      disabled,
      onPress: () => onPurge(items),
    },
  ];
}
