import { useTranslation } from 'react-i18next';

import { useSaveToPhone } from './use-save-to-phone';
import { canSaveToPhone } from '../../services/save-to-phone/savable-photo';
import type { FileActionSource } from '../files/actions/file-action';

export function useSaveActions(): FileActionSource {
  const { t } = useTranslation('saveToPhone');
  const { startSave, overlay } = useSaveToPhone();
  return {
    getActions: (files) =>
      files.length > 0 && files.every(canSaveToPhone)
        ? [{ icon: 'download-outline', label: t('action'), onPress: () => startSave({ files }) }]
        : [],
    overlay,
  };
}
