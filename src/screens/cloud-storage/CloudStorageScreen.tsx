import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CloudUsageCard } from './CloudUsageCard';
import { FreeUpGroup } from './FreeUpGroup';
import { UsageEntryRow } from './UsageEntryRow';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { GroupedScreen } from '../../components/GroupedScreen';
import { Header } from '../../components/Header';
import { SettingsGroup } from '../../components/SettingsGroup';
import type { MainScreenProps } from '../../navigation/routes';
import { useBackLink } from '../../navigation/use-back-link';
import { listUsageEntries } from '../../services/cloud-storage/usage-breakdown';
import { useUsageQuery } from '../../state/cloud-storage';
import { usePlanQuery } from '../../state/plan';
import { LoadErrorState } from '../common/LoadErrorState';
import { QuotaBanner } from '../common/QuotaBanner';
import { StaleDataBanner } from '../common/StaleDataBanner';
import { UsageSkeleton } from '../common/UsageSkeleton';
import { useRefreshControl } from '../common/use-refresh-control';
import { useGoToFilesAction } from '../files/use-go-to-files-action';

export function CloudStorageScreen({ navigation }: MainScreenProps<'CloudStorage'>): ReactNode {
  const { t } = useTranslation('cloudStorage');
  const backLink = useBackLink();
  const usageQuery = useUsageQuery();
  const planQuery = usePlanQuery();
  const goToFilesAction = useGoToFilesAction();
  const refetchAll = () => Promise.all([usageQuery.refetch(), planQuery.refetch()]);
  const refreshControl = useRefreshControl(refetchAll);
  const openPlan = () => navigation.navigate('Plan');

  function renderUsage(): ReactNode {
    if (!usageQuery.data || !planQuery.data) {
      const error = usageQuery.error ?? planQuery.error;
      if (!error) return <UsageSkeleton />;
      return <LoadErrorState error={error} onRetry={refetchAll} />;
    }
    const entries = listUsageEntries(usageQuery.data);
    return (
      <>
        <CloudUsageCard plan={planQuery.data} entries={entries} />
        {entries.length === 0 ? (
          <EmptyState
            icon="cloud-outline"
            title={t('empty.title')}
            message={t('empty.message')}
            action={goToFilesAction}
          />
        ) : (
          <>
            <FreeUpGroup usage={usageQuery.data} />
            <SettingsGroup label={t('byType')}>
              {entries.map((entry) => (
                <UsageEntryRow key={entry.kind} entry={entry} />
              ))}
            </SettingsGroup>
            <Button label={t('getMore')} variant="secondary" onPress={openPlan} />
          </>
        )}
      </>
    );
  }

  return (
    <GroupedScreen
      header={<Header back={backLink} title={t('title')} />}
      refreshControl={refreshControl}
    >
      <StaleDataBanner query={usageQuery} />
      <QuotaBanner />
      {renderUsage()}
    </GroupedScreen>
  );
}
