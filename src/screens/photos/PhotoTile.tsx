import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatCaptureDate, STATE_ICONS } from './tile-presentation';
import { Checkbox } from '../../components/Checkbox';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatDuration } from '../../lib/format-duration';
import type { Tile } from '../../services/photos/timeline';
import { createThemedStyles } from '../../theme/themed-styles';
import { radii, spacing } from '../../theme/tokens';
import { AssetThumbnail } from '../common/AssetThumbnail';
import { FileThumbnail } from '../files/FileThumbnail';

interface PhotoTileProps {
  tile: Tile;
  /** Undefined outside selection mode. */
  isSelected: boolean | undefined;
  onPress: (tile: Tile) => void;
  onLongPress: (tile: Tile) => void;
}

export const PhotoTile = memo(function PhotoTile({
  tile,
  isSelected,
  onPress,
  onLongPress,
}: PhotoTileProps): ReactNode {
  const { t } = useTranslation('photos');
  const styles = useStyles();
  const isSelecting = isSelected !== undefined;
  const isVideo = (tile.asset?.mediaType ?? tile.file?.category) === 'video';
  const stillKind = tile.isLive ? 'live' : 'photo';
  const radius = isSelected ? radii.sm : 0;
  const label = t('tileLabel', {
    kind: t(`kinds.${isVideo ? 'video' : stillKind}`),
    name: (tile.asset ?? tile.file).name,
    date: formatCaptureDate(tile),
    state: t(`states.${tile.state}`),
  });

  return (
    <Touchable
      role={isSelecting ? 'checkbox' : 'button'}
      aria-label={label}
      aria-checked={isSelected}
      haptic={isSelecting ? 'light' : undefined}
      onPress={() => onPress(tile)}
      onLongPress={() => onLongPress(tile)}
      style={isSelected && styles.selectedTile}
    >
      <View style={isSelected && styles.selectedPicture}>
        {tile.asset ? (
          <AssetThumbnail
            assetId={tile.asset.id}
            mediaType={tile.asset.mediaType}
            radius={radius}
          />
        ) : (
          <FileThumbnail item={tile.file} radius={radius} />
        )}
        {(isVideo || tile.isLive === 1) && (
          <View style={[styles.badge, styles.kindBadge]}>
            {isVideo && tile.durationMs ? (
              <Text
                variant="micro"
                color="onMedia"
                isTabular
                allowFontScaling={false}
                style={styles.duration}
              >
                {formatDuration(tile.durationMs)}
              </Text>
            ) : (
              <Icon name={isVideo ? 'play' : 'disc-outline'} size="xs" color="onMedia" />
            )}
          </View>
        )}
        <View style={[styles.badge, styles.stateBadge, tile.state === 'damaged' && styles.alert]}>
          <Icon name={STATE_ICONS[tile.state]} size="xs" color="onMedia" />
        </View>
      </View>
      {isSelecting && (
        <View style={styles.checkbox}>
          <Checkbox isChecked={isSelected} isOnMedia />
        </View>
      )}
    </Touchable>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  selectedTile: { backgroundColor: colors.accentBorder },
  selectedPicture: { transform: [{ scale: 0.84 }] },
  badge: {
    position: 'absolute',
    right: spacing.xs,
    minWidth: spacing.lg,
    height: spacing.lg,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.capsule,
    backgroundColor: colors.backdrop,
  },
  kindBadge: { top: spacing.xs, backgroundColor: colors.mediaScrim },
  stateBadge: { bottom: spacing.xs },
  alert: { backgroundColor: colors.dangerFill },
  duration: { paddingHorizontal: spacing.xs + spacing.xxs },
  checkbox: { position: 'absolute', top: spacing.xs, left: spacing.xs },
}));
