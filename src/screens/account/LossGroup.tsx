import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupPlaceholder } from './GroupPlaceholder';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { SettingsGroup } from '../../components/SettingsGroup';
import { formatBytes } from '../../lib/format-bytes';
import { useMainNavigation } from '../../navigation/use-main-navigation';
import { useDeletionSummaryQuery } from '../../state/account';

export function LossGroup(): ReactNode {
  const { t } = useTranslation('account', { keyPrefix: 'delete' });
  const navigation = useMainNavigation();
  const summaryQuery = useDeletionSummaryQuery();
  if (!summaryQuery.data) return <GroupPlaceholder label={t('lossTitle')} query={summaryQuery} />;

  const { cloudOnlyCount, fileCount, lockedFileCount, sharedItemCount, usedBytes } =
    summaryQuery.data;
  return (
    <SettingsGroup label={t('lossTitle')} note={t('lossNote')}>
      {cloudOnlyCount > 0 && (
        <ListRow
          leading={<IconTile icon="images-outline" tone="danger" />}
          title={t('cloudOnly', { count: cloudOnlyCount })}
          subtitle={t('cloudOnlyDetail')}
          subtitleColor="danger"
          hasChevron
          onPress={() => navigation.popTo('Tabs', { screen: 'Photos' })}
        />
      )}
      <ListRow
        leading={<IconTile icon="folder-outline" tone="neutral" />}
        title={t('files', { count: fileCount })}
        subtitle={t('filesDetail', { size: formatBytes(usedBytes) })}
      />
      {lockedFileCount > 0 && (
        <ListRow
          leading={<IconTile icon="lock-closed-outline" tone="neutral" />}
          title={t('locked', { count: lockedFileCount })}
          subtitle={t('lockedDetail')}
        />
      )}
      {sharedItemCount > 0 && (
        <ListRow
          leading={<IconTile icon="people-outline" tone="neutral" />}
          title={t('shared', { count: sharedItemCount })}
          subtitle={t('sharedDetail')}
        />
      )}
    </SettingsGroup>
  );
}
