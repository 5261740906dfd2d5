import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NotificationsRow } from './NotificationsRow';
import { SettingsGroup } from '../../components/SettingsGroup';
import { SettingsRow } from '../../components/SettingsRow';
import { formatAge } from '../../lib/format-date';
import { useBackupHistory } from '../../state/background';
import { useServices } from '../../state/services-context';

export function BackgroundGroup(): ReactNode {
  const { t } = useTranslation('background');
  const { platform } = useServices().adapters.device;
  const { lastBackupAt, lastBackgroundRunAt } = useBackupHistory();
  const describeTime = (time: number | null) => (time === null ? t('never') : formatAge(time));

  return (
    <SettingsGroup label={t('label')} note={t(`note.${platform}`)}>
      <SettingsRow icon="time-outline" label={t('lastBackup')} value={describeTime(lastBackupAt)} />
      <SettingsRow
        icon="moon-outline"
        label={t('lastBackgroundRun')}
        value={describeTime(lastBackgroundRunAt)}
      />
      <NotificationsRow />
    </SettingsGroup>
  );
}
