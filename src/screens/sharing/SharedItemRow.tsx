import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { describeShares, getAccessBadge } from './describe-sharing';
import { Badge } from '../../components/Badge';
import { ListRow } from '../../components/ListRow';
import type { SharedItem } from '../../state/shares';
import { sizes } from '../../theme/tokens';
import { OfflineIndicator } from '../downloads/OfflineIndicator';
import { FileThumbnail } from '../files/FileThumbnail';
import { useItemStatus } from '../files/use-item-status';

interface SharedItemRowProps {
  item: SharedItem;
  onPress: () => void;
  onOpenMenu: () => void;
}

export function SharedItemRow({ item, onPress, onOpenMenu }: SharedItemRowProps): ReactNode {
  const { t } = useTranslation('files');
  const status = useItemStatus(item);
  const { name, shares = [] } = item;
  const badge = getAccessBadge(item, shares);
  return (
    <ListRow
      leading={<FileThumbnail item={item} size={sizes.tile} />}
      title={name}
      subtitle={status?.text ?? describeShares(item, shares)}
      subtitleColor={status?.color}
      indicators={<OfflineIndicator itemId={item.id} />}
      onPress={onPress}
      menuAction={{ label: t('menuFor', { name }), onPress: onOpenMenu }}
    >
      {badge && <Badge {...badge} />}
    </ListRow>
  );
}
