import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsRow } from '../../components/SettingsRow';
import { formatBytes } from '../../lib/format-bytes';
import { useMainNavigation } from '../../navigation/use-main-navigation';
import { useDownloadTotalsQuery } from '../../state/downloads';

export function DownloadsRow(): ReactNode {
  const { t } = useTranslation('downloads');
  const navigation = useMainNavigation();
  const { data: totals } = useDownloadTotalsQuery();
  return (
    <SettingsRow
      icon="arrow-down-circle-outline"
      label={t('title')}
      value={totals && formatBytes(totals.offlineBytes + totals.cacheBytes)}
      onPress={() => navigation.navigate('Downloads')}
    />
  );
}
