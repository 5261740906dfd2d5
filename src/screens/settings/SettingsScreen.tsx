import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AccountRow } from './AccountRow';
import { Card } from '../../components/Card';
import { GroupedScreen } from '../../components/GroupedScreen';
import { Header } from '../../components/Header';
import { Logo } from '../../components/Logo';
import { SettingsGroup } from '../../components/SettingsGroup';
import { SettingsRow } from '../../components/SettingsRow';
import { Text } from '../../components/Text';
import { useMainNavigation } from '../../navigation/use-main-navigation';
import { useBackupSettings } from '../../state/backup';
import { spacing } from '../../theme/tokens';
import { DownloadsRow } from '../downloads/DownloadsRow';
import { CloudUsage } from '../home/CloudUsage';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation('settings');
  const navigation = useMainNavigation();
  const { isEnabled: isBackupEnabled } = useBackupSettings();

  return (
    <GroupedScreen header={<Header title={t('title')} />}>
      <SettingsGroup>
        <AccountRow />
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
        <DownloadsRow />
      </SettingsGroup>
      <View style={styles.footer}>
        <Logo />
        <Text variant="footnote" color="textTertiary" align="center">
          {t('tagline')}
        </Text>
      </View>
    </GroupedScreen>
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.xl },
});
