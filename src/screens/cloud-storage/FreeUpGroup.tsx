import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { SettingsGroup } from '../../components/SettingsGroup';
import { formatBytes } from '../../lib/format-bytes';
import { useMainNavigation } from '../../navigation/use-main-navigation';

export function FreeUpGroup({ usage }: { usage: Schemas['UsageResponse'] }): ReactNode {
  const { t } = useTranslation('cloudStorage');
  const navigation = useMainNavigation();
  const formatSavings = (sizeBytes: number) => (sizeBytes > 0 ? formatBytes(sizeBytes) : undefined);

  return (
    <SettingsGroup label={t('freeUp')}>
      <ListRow
        leading={<IconTile icon="trash-outline" />}
        title={t('trash.title')}
        subtitle={t('trash.itemCount', { count: usage.trashItemCount })}
        value={formatSavings(usage.trashBytes)}
        hasChevron
        onPress={() => navigation.navigate('Trash')}
      />
      <ListRow
        leading={<IconTile icon="copy-outline" />}
        title={t('duplicates.title')}
        subtitle={t('duplicates.extraCount', { count: usage.duplicateFileCount })}
        value={formatSavings(usage.duplicateBytes)}
        hasChevron
        onPress={() => navigation.navigate('CloudDuplicates')}
      />
      <ListRow
        leading={<IconTile icon="podium-outline" />}
        title={t('largest.title')}
        subtitle={t('largest.subtitle')}
        hasChevron
        onPress={() => navigation.navigate('LargestFiles', {})}
      />
    </SettingsGroup>
  );
}
