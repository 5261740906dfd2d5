import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  type Dispatch,
  type ReactNode,
  type RefObject,
  type SetStateAction,
  useCallback,
  useMemo,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { DateScrubber } from './DateScrubber';
import { MonthHeading } from './MonthHeading';
import { MonthLabel } from './MonthLabel';
import { PinchArea } from './PinchArea';
import { toViewerItem } from './tile-presentation';
import { TileRow } from './TileRow';
import type { GridDensity } from './use-grid-density';
import { useScrubbing } from './use-scrubbing';
import { useFloatingBarClearance } from '../../components/FloatingBar';
import { useBottomInset } from '../../components/use-bottom-inset';
import { buildGridRows, type GridRow, scaleColumnCount } from '../../services/photos/grid-layout';
import {
  EMPTY_SELECTION,
  type TileSelection,
  toggleMonth,
  toggleTile,
} from '../../services/photos/tile-selection';
import type { Tile } from '../../services/photos/timeline';
import type { TimelineMonth } from '../../state/photos';
import { useAccount } from '../../state/services-context';
import { useErrorToast } from '../common/use-error-toast';
import { useRefreshControl } from '../common/use-refresh-control';
import { useOpenViewer } from '../viewer/use-open-viewer';

/** About two screens. */
const MIN_SCRUBBER_ROW_COUNT = 16;
/** A new month appears above the first row without the user having to scroll up to it. */
const SCROLL_ANCHORING = { autoscrollToTopThreshold: 1 };

interface PhotoGridProps {
  listRef: RefObject<FlashListRef<GridRow> | null>;
  months: readonly TimelineMonth[];
  density: GridDensity;
  selection: TileSelection | null;
  hasFloatingBar: boolean;
  onSelectionChange: Dispatch<SetStateAction<TileSelection | null>>;
  onRefresh: () => Promise<unknown>;
}

export function PhotoGrid({
  listRef,
  months,
  density,
  selection,
  hasFloatingBar,
  onSelectionChange,
  onRefresh,
}: PhotoGridProps): ReactNode {
  const { columnCount, anchorRowIndex, setColumnCount } = density;
  const { timeline } = useAccount();
  const openViewer = useOpenViewer();
  const showError = useErrorToast();
  const refreshControl = useRefreshControl(onRefresh);
  const barClearance = useFloatingBarClearance();
  const bottomInset = useBottomInset() + (hasFloatingBar ? barClearance : 0);
  const rows = useMemo(() => buildGridRows(months, columnCount), [months, columnCount]);
  const { unlabeledMonth, updatePosition, ...scrubberProps } = useScrubbing(listRef, rows);

  const handleOpenTile = useCallback(
    (tile: Tile) => {
      timeline
        .listNeighbors(tile)
        .then((tiles) => openViewer(tiles.map(toViewerItem), toViewerItem(tile).id), showError);
    },
    [timeline, openViewer, showError],
  );

  const handleToggleTile = useCallback(
    (tile: Tile) => onSelectionChange((current) => toggleTile(current ?? EMPTY_SELECTION, tile)),
    [onSelectionChange],
  );

  function renderRow({ section, tileIndex }: GridRow) {
    return tileIndex === null ? (
      <MonthHeading
        section={section}
        selection={selection}
        onToggle={() => onSelectionChange((current) => current && toggleMonth(current, section))}
      />
    ) : (
      <TileRow
        section={section}
        tileIndex={tileIndex}
        columnCount={columnCount}
        selection={selection}
        onOpenTile={handleOpenTile}
        onToggleTile={handleToggleTile}
      />
    );
  }

  return (
    <View style={styles.container}>
      <PinchArea onPinchEnd={(scale) => setColumnCount(scaleColumnCount(columnCount, scale))}>
        <FlashList
          // Every row changes its height with the column count, so no measurement can be kept.
          key={columnCount}
          ref={listRef}
          data={rows}
          renderItem={({ item }) => renderRow(item)}
          keyExtractor={({ section, tileIndex }) => `${section.month}/${tileIndex}`}
          getItemType={({ tileIndex }) => (tileIndex === null ? 'heading' : 'tiles')}
          initialScrollIndex={anchorRowIndex && Math.min(anchorRowIndex, rows.length - 1)}
          maintainVisibleContentPosition={SCROLL_ANCHORING}
          onScroll={updatePosition}
          onContentSizeChange={updatePosition}
          showsVerticalScrollIndicator={false}
          refreshControl={refreshControl}
          contentContainerStyle={{ paddingBottom: bottomInset }}
        />
      </PinchArea>
      {unlabeledMonth && <MonthLabel month={unlabeledMonth} />}
      {rows.length >= MIN_SCRUBBER_ROW_COUNT && (
        <DateScrubber {...scrubberProps} bottom={bottomInset} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
