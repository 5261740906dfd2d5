import { useTranslation } from 'react-i18next';

import { useMainNavigation } from '../../navigation/use-main-navigation';
import type { FileAction, FileActionSource } from '../files/actions/file-action';
import { useReplaceContent } from '../transfers/use-replace-content';

export function useVersionActions(): FileActionSource {
  const { t } = useTranslation('versions');
  const navigation = useMainNavigation();
  const replaceContent = useReplaceContent();

  return {
    getActions([file, ...otherItems]) {
      if (file?.kind !== 'file' || otherItems.length > 0 || file.role === 'viewer') return [];
      const actions: FileAction[] = [
        { icon: 'cloud-upload-outline', label: t('replace'), onPress: () => replaceContent(file) },
      ];
      if (file.role === 'owner' && file.version > 1) {
        const onPress = () => navigation.navigate('Versions', { file });
        actions.push({ icon: 'time-outline', label: t('title'), onPress });
      }
      return actions;
    },
  };
}
