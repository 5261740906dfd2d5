import { Image, type ImageProps, type ImageSource } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TILE_RADIUS_RATIO } from './IconTile';
import { TypeTile, type FileType } from './TypeTile';
import { motion } from '../theme/motion';
import { createThemedStyles } from '../theme/themed-styles';

interface ThumbnailProps extends Pick<ImageProps, 'cachePolicy' | 'recyclingKey'> {
  source?: ImageSource | null;
  /** Selects the tile that is shown when `source` is absent or fails to load. */
  type?: FileType;
  /** Without a size the thumbnail is a square as wide as its parent. */
  size?: number;
  radius?: number;
  /** Drawn over the image. */
  children?: ReactNode;
}

export function Thumbnail({
  source,
  type = 'image',
  size,
  radius = (size ?? 0) * TILE_RADIUS_RATIO,
  cachePolicy = 'memory-disk',
  recyclingKey = source?.uri,
  children,
}: ThumbnailProps): ReactNode {
  const styles = useStyles();
  // A list recycles this component for other files, so a failure is remembered by source.
  const [failedSourceKey, setFailedSourceKey] = useState<string | null>(null);
  const sourceKey = source?.cacheKey ?? source?.uri ?? '';
  const hasImage = Boolean(source) && sourceKey !== failedSourceKey;
  const isPage = hasImage && type === 'pdf';

  return (
    <View
      style={[styles.frame, isPage && styles.page, { width: size ?? '100%', borderRadius: radius }]}
    >
      {hasImage ? (
        <Image
          source={source}
          cachePolicy={cachePolicy}
          recyclingKey={recyclingKey}
          contentFit="cover"
          contentPosition={isPage ? 'top' : 'center'}
          testID="thumbnail-image"
          transition={motion.fade.duration}
          onError={() => setFailedSourceKey(sourceKey)}
          accessibilityIgnoresInvertColors
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <TypeTile type={type} size={size} />
      )}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.controlBackground,
  },
  page: { borderWidth: StyleSheet.hairlineWidth, borderColor: colors.borderStrong },
}));
