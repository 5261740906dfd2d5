import type { ReactNode } from 'react';

import type { ItemSelection } from './use-item-selection';
import { SelectionHeader } from '../../components/SelectionHeader';

export function ItemSelectionHeader<Item>({
  selection,
}: {
  selection: ItemSelection<Item>;
}): ReactNode {
  return (
    <SelectionHeader
      count={selection.items.length}
      isAllSelected={selection.isAllSelected}
      onToggleAll={selection.toggleAll}
      onCancel={selection.stop}
    />
  );
}
