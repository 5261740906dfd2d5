import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NoSuggestionsRow } from './NoSuggestionsRow';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { ProgressBar } from '../../components/ProgressBar';
import { SettingsGroup } from '../../components/SettingsGroup';
import { formatBytes } from '../../lib/format-bytes';
import { useMainNavigation } from '../../navigation/use-main-navigation';
import { useCleanupScan, useSuggestionsQuery } from '../../state/cleanup';
import { CATEGORY_ICONS } from '../cleanup/item-presentation';

export function CleanupSuggestions(): ReactNode {
  const { t } = useTranslation('cleanup');
  const navigation = useMainNavigation();
  const { data: suggestions } = useSuggestionsQuery(useIsFocused());
  const { status, progress } = useCleanupScan((state) => state);
  const categories = suggestions?.categories ?? [];
  const isScanning = status === 'pending' || progress !== null;
  const isScanFinished = suggestions !== undefined && status === 'finished';
  const openCleanup = () => navigation.navigate('Cleanup');

  return (
    <SettingsGroup
      label={
        suggestions?.totalBytes
          ? t('suggestions.heading', { size: formatBytes(suggestions.totalBytes) })
          : t('title')
      }
    >
      {categories.map(({ category, itemCount, sizeBytes }) => (
        <ListRow
          key={category}
          leading={<IconTile icon={CATEGORY_ICONS[category]} />}
          title={t(`categories.${category}.name`)}
          subtitle={t(`categories.${category}.count`, { count: itemCount })}
          value={formatBytes(sizeBytes)}
          hasChevron
          onPress={() => navigation.navigate('Cleanup', { category })}
        />
      ))}
      {isScanning && (
        <ListRow
          leading={<IconTile icon="search" />}
          title={t('suggestions.scanning')}
          hasChevron
          onPress={openCleanup}
        >
          {progress && (
            <ProgressBar
              size="small"
              progress={progress.completedCount / progress.totalCount}
              label={t(`scan.${progress.step}`)}
            />
          )}
        </ListRow>
      )}
      {!isScanning && categories.length === 0 && (
        <NoSuggestionsRow isScanFinished={isScanFinished} onPress={openCleanup} />
      )}
    </SettingsGroup>
  );
}
