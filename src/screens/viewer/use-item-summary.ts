import { useTranslation } from 'react-i18next';

import { formatBytes } from '../../lib/format-bytes';
import { getItemFormat } from '../../services/viewer/item-format';
import type { ViewerItem } from '../../services/viewer/viewer-item';

/** Returns text such as "Photo · 2.4 MB". */
export function useItemSummary(item: ViewerItem): string {
  const { t } = useTranslation('viewer');
  return t('formatAndSize', {
    format: t(`formats.${getItemFormat(item)}`),
    size: formatBytes(item.sizeBytes),
  });
}
