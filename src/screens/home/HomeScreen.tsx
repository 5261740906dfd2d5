import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountButton } from './AccountButton';
import { BackupStrip } from './BackupStrip';
import { CleanupSuggestions } from './CleanupSuggestions';
import { CloudUsage } from './CloudUsage';
import { PhoneUsage } from './PhoneUsage';
import { Card } from '../../components/Card';
import { GroupedScreen } from '../../components/GroupedScreen';
import { Header } from '../../components/Header';
import { useMainNavigation } from '../../navigation/use-main-navigation';
import { useBackupStatus } from '../../state/backup';
import { usePlanQuery } from '../../state/plan';
import { RestrictionBanner } from '../background/RestrictionBanner';
import { BackupStatusCard } from '../backup/BackupStatusCard';
import { QuotaBanner } from '../common/QuotaBanner';
import { StaleDataBanner } from '../common/StaleDataBanner';
import { useRefreshControl } from '../common/use-refresh-control';

export function HomeScreen(): ReactNode {
  const { t } = useTranslation('home');
  const navigation = useMainNavigation();
  const planQuery = usePlanQuery();
  // The backup card then gives the warning and the link to Plan.
  const isBackupOverQuota = useBackupStatus((status) => status.pauseReason === 'quota');
  const refreshControl = useRefreshControl(planQuery.refetch);

  return (
    <GroupedScreen
      header={<Header title={t('title')} actions={<AccountButton />} />}
      refreshControl={refreshControl}
    >
      <StaleDataBanner query={planQuery} />
      {!isBackupOverQuota && <QuotaBanner />}
      <BackupStatusCard onPress={() => navigation.navigate('Backup')}>
        <BackupStrip />
      </BackupStatusCard>
      <RestrictionBanner omitsTemporary />
      <Card>
        <CloudUsage onPress={() => navigation.navigate('Tabs', { screen: 'Files' })} />
        <PhoneUsage onPress={() => navigation.navigate('PhoneStorage')} />
      </Card>
      <CleanupSuggestions />
    </GroupedScreen>
  );
}
