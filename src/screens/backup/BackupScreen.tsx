import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AlbumsGroup } from './AlbumsGroup';
import { BackupItemsGroup } from './BackupItemsGroup';
import { BackupStatusCard } from './BackupStatusCard';
import { ConditionRows } from './ConditionRows';
import { getStatusName } from './status-presentation';
import { useUpdateBackupSettings } from './use-update-backup-settings';
import { GroupedScreen } from '../../components/GroupedScreen';
import { Header } from '../../components/Header';
import { SettingsGroup } from '../../components/SettingsGroup';
import { SwitchRow } from '../../components/SwitchRow';
import { useBackLink } from '../../navigation/use-back-link';
import { useBackupSettings, useBackupStatus } from '../../state/backup';
import { BackgroundGroup } from '../background/BackgroundGroup';
import { KeepAwakeLink } from '../background/KeepAwakeLink';
import { RestrictionBanner } from '../background/RestrictionBanner';
import { usePhotoAccessAction } from '../common/use-photo-access-action';

export function BackupScreen(): ReactNode {
  const { t } = useTranslation('backup');
  const backLink = useBackLink();
  const settings = useBackupSettings();
  const updateSettings = useUpdateBackupSettings();
  const statusName = useBackupStatus(getStatusName);
  const accessAction = usePhotoAccessAction();

  return (
    <GroupedScreen header={<Header back={backLink} title={t('title')} />}>
      <BackupStatusCard />
      <RestrictionBanner />
      <KeepAwakeLink />
      <SettingsGroup>
        <SwitchRow
          icon="cloud-upload-outline"
          label={t('settings.enabled')}
          description={t('settings.enabledDescription')}
          value={settings.isEnabled}
          onValueChange={(isEnabled) => updateSettings({ isEnabled, isPaused: false })}
        />
        <ConditionRows />
      </SettingsGroup>
      {statusName !== 'permission' && (
        <AlbumsGroup
          selectedIds={settings.albumIds}
          onChange={(albumIds) => updateSettings({ albumIds })}
          // The status card already offers it for limited access.
          accessAction={statusName === 'limited' ? undefined : accessAction}
        />
      )}
      <BackupItemsGroup listName="queued" />
      <BackupItemsGroup listName="skipped" />
      {settings.isEnabled && <BackgroundGroup />}
    </GroupedScreen>
  );
}
