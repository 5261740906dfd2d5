import type { ComponentProps, ReactNode } from 'react';

import { Thumbnail } from '../../components/Thumbnail';
import type { MediaAsset } from '../../interfaces/media-library';
import { useServices } from '../../state/services-context';

type AssetThumbnailProps = Omit<ComponentProps<typeof Thumbnail>, 'source' | 'type'> & {
  assetId: string | null;
  mediaType?: MediaAsset['mediaType'];
};

/** The thumbnail of a photo or video in the phone's library. */
export function AssetThumbnail({
  assetId,
  mediaType,
  ...thumbnailProps
}: AssetThumbnailProps): ReactNode {
  const { mediaLibrary } = useServices().adapters;
  const source = assetId === null ? null : { uri: mediaLibrary.getDisplayUri(assetId) };
  // An asset keeps its URI when it is edited, so a disk cache would show the old picture.
  return (
    <Thumbnail
      source={source}
      type={mediaType === 'video' ? 'video' : 'image'}
      cachePolicy="memory"
      {...thumbnailProps}
    />
  );
}
