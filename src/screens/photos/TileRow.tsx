import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PhotoTile } from './PhotoTile';
import { isTileSelected, type TileSelection } from '../../services/photos/tile-selection';
import { type Tile, TILES_PER_PAGE } from '../../services/photos/timeline';
import { type TimelineMonth, useTilePageQuery } from '../../state/photos';
import { createThemedStyles } from '../../theme/themed-styles';
import { spacing } from '../../theme/tokens';

interface TileRowProps {
  section: TimelineMonth;
  tileIndex: number;
  columnCount: number;
  selection: TileSelection | null;
  onOpenTile: (tile: Tile) => void;
  onToggleTile: (tile: Tile) => void;
}

export function TileRow({
  section,
  tileIndex,
  columnCount,
  selection,
  onOpenTile,
  onToggleTile,
}: TileRowProps): ReactNode {
  const styles = useStyles();
  const { data: tiles } = useTilePageQuery(section.month, Math.floor(tileIndex / TILES_PER_PAGE));

  return (
    <View style={styles.row}>
      {Array.from({ length: columnCount }, (_, columnIndex) => {
        const tile = tiles?.[(tileIndex + columnIndex) % TILES_PER_PAGE];
        const isOccupied = tileIndex + columnIndex < section.tileCount;
        return (
          // The key is the column, so that a recycled row keeps its native views.
          <View key={columnIndex} style={[styles.cell, isOccupied && styles.placeholder]}>
            {tile && (
              <PhotoTile
                tile={tile}
                isSelected={selection ? isTileSelected(selection, tile) : undefined}
                onPress={selection ? onToggleTile : onOpenTile}
                onLongPress={onToggleTile}
              />
            )}
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: spacing.xxs, paddingBottom: spacing.xxs },
  cell: { flex: 1, aspectRatio: 1 },
  placeholder: { backgroundColor: colors.controlBackground },
}));
