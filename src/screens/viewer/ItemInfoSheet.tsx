import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { formatBytes } from '../../lib/format-bytes';
import { formatDateTime } from '../../lib/format-date';
import { formatDuration } from '../../lib/format-duration';
import { getItemFormat } from '../../services/viewer/file-format';
import type { ViewerItem } from '../../services/viewer/viewer-item';
import { useAssetDetailsQuery } from '../../state/viewer-content';

interface ItemInfoSheetProps {
  item: ViewerItem;
  isVisible: boolean;
  onClose: () => void;
}

/** Describes an item that has no cloud file's info sheet. */
export function ItemInfoSheet({ item, ...sheetProps }: ItemInfoSheetProps): ReactNode {
  const { t } = useTranslation('viewer');
  return (
    <Sheet {...sheetProps} title={item.name}>
      <ScrollView>
        <ListRow title={t('details.kind')} value={t(`formats.${getItemFormat(item)}`)} />
        <ListRow title={t('details.size')} value={formatBytes(item.sizeBytes)} />
        {item.source === 'library' && <AssetRows assetId={item.id} />}
      </ScrollView>
    </Sheet>
  );
}

function AssetRows({ assetId }: { assetId: string }): ReactNode {
  const { t } = useTranslation('viewer');
  const asset = useAssetDetailsQuery(assetId).data;
  if (!asset) return null;
  const { capturedAt, width, height, durationMs } = asset;
  return (
    <>
      <ListRow title={t('details.taken')} value={formatDateTime(capturedAt)} />
      <ListRow
        title={t('details.dimensions')}
        value={t('details.widthByHeight', { width, height })}
      />
      {durationMs !== null && (
        <ListRow title={t('details.length')} value={formatDuration(durationMs)} />
      )}
    </>
  );
}
