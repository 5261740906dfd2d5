import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AlbumsGroup } from './AlbumsGroup';
import { BackupItemsGroup } from './BackupItemsGroup';
import { BackupStatusCard } from './BackupStatusCard';
import { ConditionRows } from './ConditionRows';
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

export function BackupScreen(): ReactNode {
  const { t } = useTranslation('backup');
  const backLink = useBackLink();
  const settings = useBackupSettings();
  const updateSettings = useUpdateBackupSettings();
  const needsPhotoAccess = useBackupStatus((status) => status.pauseReason === 'permission');

  return (
    <GroupedScreen header={<Header back={backLink} title={t('title')} />}>
      <BackupStatusCard />
      {settings.isEnabled && <RestrictionBanner />}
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
      {!needsPhotoAccess && (
        <AlbumsGroup
          selectedIds={settings.albumIds}
          onChange={(albumIds) => updateSettings({ albumIds })}
        />
      )}
      <BackupItemsGroup listName="queued" />
      <BackupItemsGroup listName="skipped" />
      {settings.isEnabled && <BackgroundGroup />}
    </GroupedScreen>
  );
}
