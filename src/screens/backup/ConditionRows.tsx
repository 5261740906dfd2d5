import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useUpdateBackupSettings } from './use-update-backup-settings';
import { SwitchRow } from '../../components/SwitchRow';
import { useBackupSettings } from '../../state/backup';

export function ConditionRows(): ReactNode {
  const { t } = useTranslation('backup');
  const settings = useBackupSettings();
  const updateSettings = useUpdateBackupSettings();

  return (
    <>
      <SwitchRow
        icon="wifi-outline"
        label={t('settings.wifiOnly')}
        description={t('settings.wifiOnlyDescription')}
        value={settings.wifiOnly}
        onValueChange={(wifiOnly) => updateSettings({ wifiOnly })}
      />
      <SwitchRow
        icon="battery-charging-outline"
        label={t('settings.chargingOnly')}
        description={t('settings.chargingOnlyDescription')}
        value={settings.chargingOnly}
        onValueChange={(chargingOnly) => updateSettings({ chargingOnly })}
      />
    </>
  );
}
