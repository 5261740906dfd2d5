import { t } from 'i18next';

import { describeItem } from './describe-item';
import { FileThumbnail } from './FileThumbnail';
import type { SheetHeaderProps } from '../../components/Sheet';
import type { FileItem } from '../../services/files/file-item';

const THUMBNAIL_SIZE = 40;

/** The header props of a sheet about one item or a selection. */
export function getSheetHeader(items: readonly FileItem[]): Omit<SheetHeaderProps, 'onClose'> {
  const [item] = items;
  if (!item || items.length > 1) return { title: t('files:itemCount', { count: items.length }) };
  return {
    title: item.name,
    subtitle: describeItem(item),
    leading: <FileThumbnail item={item} size={THUMBNAIL_SIZE} />,
  };
}
