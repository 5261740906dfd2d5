import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountRow } from './AccountRow';
import { AppearanceSheet } from './AppearanceSheet';
import { Card } from '../../components/Card';
import { GroupedScreen } from '../../components/GroupedScreen';
import { Header } from '../../components/Header';
import { SettingsGroup } from '../../components/SettingsGroup';
import { SettingsRow } from '../../components/SettingsRow';
import { useMainNavigation } from '../../navigation/use-main-navigation';
import { useColorSchemePreference } from '../../state/appearance';
import { useBackupSettings } from '../../state/backup';
import { usePlanQuery } from '../../state/plan';
import { useServices } from '../../state/services-context';
import { useErrorToast } from '../common/use-error-toast';
import { DownloadsRow } from '../downloads/DownloadsRow';
import { CloudUsage } from '../home/CloudUsage';
import { usePlanName } from '../plan/use-plan-name';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation('settings');
  const navigation = useMainNavigation();
  const { isEnabled: isBackupEnabled } = useBackupSettings();
  const { device } = useServices().adapters;
  const planName = usePlanName(usePlanQuery().data);
  const colorSchemePreference = useColorSchemePreference();
  const showError = useErrorToast();
  const [isAppearanceVisible, setIsAppearanceVisible] = useState(false);

  return (
    <GroupedScreen header={<Header title={t('title')} />}>
      <SettingsGroup>
        <AccountRow />
        <SettingsRow
          icon="sparkles-outline"
          label={t('plan')}
          value={planName}
          onPress={() => navigation.navigate('Plan')}
        />
      </SettingsGroup>
      <Card>
        <CloudUsage onPress={() => navigation.navigate('CloudStorage')} />
      </Card>
      <SettingsGroup label={t('thisPhone')}>
        <SettingsRow
          icon="cloud-upload-outline"
          label={t('backup.label')}
          value={isBackupEnabled ? t('backup.on') : t('backup.off')}
          onPress={() => navigation.navigate('Backup')}
        />
        <SettingsRow
          icon="phone-portrait-outline"
          label={t('phoneStorage')}
          onPress={() => navigation.navigate('PhoneStorage')}
        />
        <DownloadsRow />
        <SettingsRow
          icon="apps-outline"
          label={t('otherApps.title')}
          onPress={() => navigation.navigate('OtherApps')}
        />
      </SettingsGroup>
      <SettingsGroup label={t('general')}>
        <SettingsRow
          icon="contrast-outline"
          label={t('appearance.title')}
          value={t(`appearance.${colorSchemePreference}`)}
          onPress={() => setIsAppearanceVisible(true)}
        />
        <SettingsRow
          icon="options-outline"
          label={t('permissions')}
          onPress={() => void device.openSettings().catch(showError)}
        />
        <SettingsRow
          icon="shield-checkmark-outline"
          label={t('privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
      </SettingsGroup>
      <AppearanceSheet
        isVisible={isAppearanceVisible}
        onClose={() => setIsAppearanceVisible(false)}
      />
    </GroupedScreen>
  );
}
