import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CloudOnlyRow } from './CloudOnlyRow';
import { GroupPlaceholder } from './GroupPlaceholder';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { SettingsGroup } from '../../components/SettingsGroup';
import { formatBytes } from '../../lib/format-bytes';
import { useCloudOnlyCountQuery, useDeletionSummaryQuery } from '../../state/account';

export function LossGroup(): ReactNode {
  const { t } = useTranslation('account', { keyPrefix: 'delete' });
  const { data: exactCount } = useCloudOnlyCountQuery();
  const summaryQuery = useDeletionSummaryQuery();
  if (!summaryQuery.data) return <GroupPlaceholder label={t('lossTitle')} query={summaryQuery} />;

  const { fileCount, lockedFileCount, photoCount, sharedItemCount, usedBytes } = summaryQuery.data;
  const cloudOnlyCount = exactCount ?? photoCount;
  return (
    <SettingsGroup label={t('lossTitle')} note={t('lossNote')}>
      {cloudOnlyCount > 0 && (
        <CloudOnlyRow count={cloudOnlyCount} isExact={exactCount !== undefined} />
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
