import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';

import { formatTimelineMonth } from './tile-presentation';
import type { GridRow } from '../../services/photos/grid-layout';
import { motion } from '../../theme/motion';

interface Scrubbing {
  scrollFraction: SharedValue<number>;
  /** The month at the top of the grid, unless a heading or the scrubber names it. */
  unlabeledMonth: string | undefined;
  getLabel: (fraction: number) => string;
  onDragStateChange: (isDragging: boolean) => void;
  onScrub: (fraction: number) => void;
  onStepMonth: (step: 1 | -1) => void;
  updatePosition: () => void;
}

/** Positions count rows, not points, because FlashList only estimates the offset of a distant row. */
export function useScrubbing(
  listRef: RefObject<FlashListRef<GridRow> | null>,
  rows: readonly GridRow[],
): Scrubbing {
  const scrollFraction = useSharedValue(0);
  const [unlabeledMonth, setUnlabeledMonth] = useState<string>();
  const [isDragging, setIsDragging] = useState(false);
  const targetIndexRef = useRef<number | null>(null);

  const getRowIndex = (fraction: number) => Math.round(fraction * (rows.length - 1));

  function getRowLabel(index: number): string {
    const row = rows[index];
    return row ? formatTimelineMonth(row.section.month) : '';
  }

  /** A jump renders a whole screen of tiles, so the targets that arrive during one share the next. */
  async function jumpToRow(rowIndex: number) {
    const isJumping = targetIndexRef.current !== null;
    targetIndexRef.current = rowIndex;
    if (isJumping) return;
    let index: number | undefined;
    while (index !== targetIndexRef.current) {
      index = targetIndexRef.current;
      await listRef.current?.scrollToIndex({ index, animated: false });
    }
    targetIndexRef.current = null;
  }

  return {
    scrollFraction,
    unlabeledMonth: isDragging ? undefined : unlabeledMonth,
    getLabel: (fraction) => getRowLabel(getRowIndex(fraction)),
    onDragStateChange: setIsDragging,
    onScrub: (fraction) => void jumpToRow(getRowIndex(fraction)),

    onStepMonth(step) {
      let index = (listRef.current?.getFirstVisibleIndex() ?? 0) + step;
      while (rows[index] && rows[index]?.tileIndex !== null) index += step;
      if (!rows[index]) return;
      AccessibilityInfo.announceForAccessibility(getRowLabel(index));
      void jumpToRow(index);
    },

    updatePosition() {
      if (!listRef.current) return;
      const { startIndex, endIndex } = listRef.current.computeVisibleIndices();
      setUnlabeledMonth(findUnlabeledMonth(rows, startIndex));
      const hiddenRowCount = rows.length - 1 - (endIndex - startIndex);
      scrollFraction.set(
        withTiming(Math.max(0, startIndex) / Math.max(1, hiddenRowCount), motion.fade),
      );
    },
  };
}

function findUnlabeledMonth(rows: readonly GridRow[], startIndex: number): string | undefined {
  // The first visible row may be almost out of view.
  const topRows = rows.slice(startIndex, startIndex + 2);
  return topRows.some(({ tileIndex }) => tileIndex === null)
    ? undefined
    : topRows[0]?.section.month;
}
