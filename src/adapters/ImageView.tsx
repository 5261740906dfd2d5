import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ImageViewProps } from '../interfaces/media-views';

export function ImageView({ source, onLoad, onError }: ImageViewProps): ReactNode {
  return (
    <Image
      source={{ uri: source.uri, headers: source.headers }}
      cachePolicy={source.isCacheable ? 'memory-disk' : 'none'}
      contentFit="contain"
      onLoad={({ source: { width, height } }) => onLoad?.({ width, height })}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
