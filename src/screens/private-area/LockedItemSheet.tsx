import type { ReactNode } from 'react';

import { describeLockedItem } from './describe-locked-item';
import { LockedThumbnail } from './LockedThumbnail';
import { ActionSheet, type SheetAction } from '../../components/ActionSheet';
import type { LockedItem } from '../../services/private-area/locked-item';
import type { OverlayTarget } from '../common/use-overlay-target';

interface LockedItemSheetProps {
  menu: OverlayTarget<LockedItem>;
  getActions: (item: LockedItem) => SheetAction[];
}

export function LockedItemSheet({ menu, getActions }: LockedItemSheetProps): ReactNode {
  if (!menu.target) return null;
  return (
    <ActionSheet
      title={menu.target.metadata.name}
      subtitle={describeLockedItem(menu.target)}
      leading={<LockedThumbnail item={menu.target} />}
      actions={getActions(menu.target)}
      isVisible={menu.isVisible}
      onClose={menu.close}
    />
  );
}
