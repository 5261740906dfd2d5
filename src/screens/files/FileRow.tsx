import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { describeItem } from './describe-item';
import { FileIndicators } from './FileIndicators';
import { FileThumbnail } from './FileThumbnail';
import { useItemStatus } from './use-item-status';
import { ListRow } from '../../components/ListRow';
import type { FileItem } from '../../services/files/file-item';
import { sizes } from '../../theme/tokens';

export interface FileControlProps {
  item: FileItem;
  onPress?: () => void;
  /** Called by the ellipsis and by a long press. */
  onOpenMenu?: () => void;
  /** When defined, the item is a checkbox and has no menu. */
  isSelected?: boolean;
}

interface FileRowProps extends FileControlProps {
  title?: ReactNode;
  subtitle?: string;
}

export function FileRow({
  item,
  onPress,
  onOpenMenu,
  isSelected,
  title = item.name,
  subtitle = describeItem(item),
}: FileRowProps): ReactNode {
  const { t } = useTranslation('files');
  const status = useItemStatus(item);

  return (
    <ListRow
      leading={<FileThumbnail item={item} size={sizes.tile} />}
      title={title}
      subtitle={status?.text ?? subtitle}
      subtitleColor={status?.color}
      indicators={<FileIndicators item={item} />}
      isSelected={isSelected}
      onPress={onPress}
      menuAction={onOpenMenu && { label: t('menuFor', { name: item.name }), onPress: onOpenMenu }}
    />
  );
}
