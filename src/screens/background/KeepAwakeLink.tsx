import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsGroup } from '../../components/SettingsGroup';
import { SettingsRow } from '../../components/SettingsRow';
import { useMainNavigation } from '../../navigation/use-main-navigation';
import { useBackupStatus } from '../../state/backup';

/** Shown only while a backup is running. */
export function KeepAwakeLink(): ReactNode {
  const { t } = useTranslation('background');
  const navigation = useMainNavigation();
  const isRunning = useBackupStatus((status) => status.state === 'running');
  if (!isRunning) return null;

  return (
    <SettingsGroup>
      <SettingsRow
        icon="sunny-outline"
        label={t('keepAwake.open')}
        description={t('keepAwake.openDescription')}
        onPress={() => navigation.navigate('KeepAwake')}
      />
    </SettingsGroup>
  );
}
