import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useUpdateBackupSettings } from './use-update-backup-settings';
import { IconButton } from '../../components/IconButton';
import { useBackupSettings } from '../../state/backup';

export function PauseButton(): ReactNode {
  const { t } = useTranslation('backup');
  const { isPaused } = useBackupSettings();
  const updateSettings = useUpdateBackupSettings();

  return (
    <IconButton
      variant="filled"
      icon={isPaused ? 'play' : 'pause'}
      label={isPaused ? t('resume') : t('pause')}
      onPress={() => updateSettings({ isPaused: !isPaused })}
    />
  );
}
