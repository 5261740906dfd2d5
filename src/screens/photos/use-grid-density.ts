import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useState } from 'react';

import {
  DEFAULT_COLUMN_COUNT,
  findRowIndex,
  type GridRow,
} from '../../services/photos/grid-layout';
import type { TimelineMonth } from '../../state/photos';
import { playHaptic } from '../../theme/haptics';

export interface GridDensity {
  columnCount: number;
  /** The row that holds the photo that was at the top before the column count changed. */
  anchorRowIndex: number | undefined;
  setColumnCount: (columnCount: number) => void;
}

export function useGridDensity(
  listRef: RefObject<FlashListRef<GridRow> | null>,
  months: readonly TimelineMonth[],
): GridDensity {
  const [density, setDensity] = useState<Omit<GridDensity, 'setColumnCount'>>({
    columnCount: DEFAULT_COLUMN_COUNT,
    anchorRowIndex: undefined,
  });

  function setColumnCount(columnCount: number) {
    if (columnCount === density.columnCount) return;
    const topIndex = listRef.current?.getFirstVisibleIndex() ?? 0;
    const topRow = topIndex > 0 ? listRef.current?.props.data?.[topIndex] : undefined;
    playHaptic('light');
    setDensity({
      columnCount,
      anchorRowIndex: topRow && findRowIndex(months, topRow, columnCount),
    });
  }

  return { ...density, setColumnCount };
}
