import type { ComponentProps, ReactNode } from 'react';

import { Thumbnail } from '../../components/Thumbnail';
import { useServices } from '../../state/services-context';

type AssetThumbnailProps = Omit<ComponentProps<typeof Thumbnail>, 'source'> & {
  assetId: string | null;
};

/** The thumbnail of a photo or video in the phone's library. */
export function AssetThumbnail({ assetId, ...thumbnailProps }: AssetThumbnailProps): ReactNode {
  const { mediaLibrary } = useServices().adapters;
  const source = assetId === null ? null : { uri: mediaLibrary.getDisplayUri(assetId) };
  // An asset keeps its URI when it is edited, so a disk cache would show the old picture.
  return <Thumbnail source={source} cachePolicy="memory" {...thumbnailProps} />;
}
