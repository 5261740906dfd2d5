import { useTranslation } from 'react-i18next';

import { useMainNavigation } from '../../navigation/use-main-navigation';
import { listTargetFormats } from '../../services/convert/target-formats';
import { useConversionTargetsQuery } from '../../state/conversions';
import type { FileActionSource } from '../files/actions/file-action';

export function useConvertActions(): FileActionSource {
  const { t } = useTranslation('convert');
  const navigation = useMainNavigation();
  const targets = useConversionTargetsQuery().data;

  return {
    getActions(items) {
      const [file] = items;
      if (!file || items.length > 1 || listTargetFormats(file, targets).length === 0) return [];
      return [
        {
          icon: 'swap-horizontal-outline',
          label: t('title'),
          onPress: () => navigation.navigate('Convert', { file }),
        },
      ];
    },
  };
}
