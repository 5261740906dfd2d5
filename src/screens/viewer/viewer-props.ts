import type { ReactNode } from 'react';

import type { Action } from '../../components/action';
import type { IconName } from '../../components/Icon';
import type { ViewerItem } from '../../services/viewer/viewer-item';

export interface ViewerAction extends Action {
  icon: IconName;
  isLoading?: boolean;
}

export interface ViewerProps<Item extends ViewerItem = ViewerItem> {
  item: Item;
  /** The list that `item` is from. A swipe moves through its photos and videos. */
  items: readonly Item[];
  onItemChange: (item: Item) => void;
  onClose: () => void;
  /** The name of the screen that `onClose` returns to, for an archive's back link. */
  parentName: string | undefined;
  /** The buttons of the bottom bar, before Info. */
  actions?: readonly ViewerAction[];
  /** Replaces the format and size under the title. */
  subtitle?: string;
  /** Shown in the top bar, after the title. */
  titleAccessory?: ReactNode;
  onOpenMenu?: () => void;
  /** Replaces the viewer's own info sheet. */
  onShowInfo?: () => void;
  /** Offered when the item cannot be shown. */
  onOpenElsewhere?: () => void;
}
