import type { ReactNode } from 'react';

import type { SheetAction } from '../../../components/ActionSheet';
import type { IconName } from '../../../components/Icon';
import type { FileItem } from '../../../services/files/file-item';

export interface FileAction extends SheetAction {
  icon: IconName;
  /** A swipe on a row runs the action: to the left if it is destructive, otherwise to the right. */
  isSwipeAction?: boolean;
}

/** What one feature adds to the menu of a file or of a selection. */
export interface FileActionSource {
  /** Returns only the actions that apply to all of `items` and that their roles allow. */
  getActions(items: readonly FileItem[]): FileAction[];
  /** The dialogs and sheets that those actions open. */
  overlay?: ReactNode;
}
