import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { useMainNavigation } from '../../navigation/use-main-navigation';

export function EmptyFolder({ isRoot }: { isRoot: boolean }): ReactNode {
  const { t } = useTranslation('files');
  const navigation = useMainNavigation();
  const textKey = isRoot ? 'emptyRoot' : 'emptyFolder';
  const backupAction = {
    label: t('emptyRoot.action'),
    onPress: () => navigation.navigate('Backup'),
  };

  return (
    <EmptyState
      icon="folder-open-outline"
      title={t(`${textKey}.title`)}
      message={t(`${textKey}.message`)}
      action={isRoot ? backupAction : undefined}
    />
  );
}
