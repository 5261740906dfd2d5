import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Sheet } from '../../components/Sheet';
import { formatBytes } from '../../lib/format-bytes';
import { formatDateTime } from '../../lib/format-date';
import { formatDuration } from '../../lib/format-duration';
import { getItemFormat } from '../../services/viewer/item-format';
import type { ViewerItem } from '../../services/viewer/viewer-item';
import { useAssetDetailsQuery } from '../../state/viewer-content';
import { InfoRow } from '../files/InfoRow';

interface ItemInfoSheetProps {
  item: ViewerItem;
  isVisible: boolean;
  onClose: () => void;
}

/** Describes an item that has no cloud file's info sheet. */
export function ItemInfoSheet({ item, ...sheetProps }: ItemInfoSheetProps): ReactNode {
  const { t } = useTranslation(['files', 'viewer']);
  return (
    <Sheet {...sheetProps} title={item.name}>
      <ScrollView alwaysBounceVertical={false}>
        <InfoRow label={t('info.type')} value={t(`viewer:formats.${getItemFormat(item)}`)} />
        <InfoRow label={t('info.size')} value={formatBytes(item.sizeBytes)} />
        {item.source === 'library' && <AssetRows assetId={item.id} />}
      </ScrollView>
    </Sheet>
  );
}

function AssetRows({ assetId }: { assetId: string }): ReactNode {
  const { t } = useTranslation('files');
  const asset = useAssetDetailsQuery(assetId).data;
  if (!asset) return null;
  const { capturedAt, width, height, durationMs } = asset;
  return (
    <>
      <InfoRow label={t('info.captured')} value={formatDateTime(capturedAt)} />
      <InfoRow label={t('info.dimensions')} value={t('info.dimensionsValue', { width, height })} />
      {durationMs !== null && (
        <InfoRow label={t('info.duration')} value={formatDuration(durationMs)} />
      )}
    </>
  );
}
