import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { FileActions } from './actions/use-file-actions';
import { FloatingBar } from '../../components/FloatingBar';
import type { FileItem } from '../../services/files/file-item';

interface SelectionBarProps {
  items: readonly FileItem[];
  fileActions: FileActions;
}

export function SelectionBar({ items, fileActions }: SelectionBarProps): ReactNode {
  const { t } = useTranslation('files');
  const canEditParent = items.length > 0 && items.every((item) => item.canEditParent);
  return (
    <FloatingBar
      actions={[
        {
          icon: 'folder-open-outline',
          label: t('actions.move'),
          disabled: !canEditParent,
          onPress: () => fileActions.moveItems(items),
        },
        {
          icon: 'trash-outline',
          label: t('actions.delete'),
          isDestructive: true,
          disabled: !canEditParent,
          onPress: () => fileActions.deleteItems(items),
        },
        {
          icon: 'ellipsis-horizontal',
          label: t('actions.more'),
          disabled: items.length === 0 || fileActions.getActions(items).length === 0,
          onPress: () => fileActions.showMenu(items),
        },
      ]}
    />
  );
}
