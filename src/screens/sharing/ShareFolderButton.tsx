import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ShareSheet } from './ShareSheet';
import { IconButton } from '../../components/IconButton';
import type { FileItem } from '../../services/files/file-item';

export function ShareFolderButton({ folder }: { folder: FileItem }): ReactNode {
  const { t } = useTranslation('sharing');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <IconButton
        icon="person-add-outline"
        label={t('actions.shareFolder')}
        onPress={() => setIsSheetVisible(true)}
      />
      <ShareSheet
        item={folder}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
