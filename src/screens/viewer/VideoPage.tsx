import type { ReactNode } from 'react';

import { PlayerSourceLoader } from './PlayerSourceLoader';
import { VideoControls } from './VideoControls';
import type { ViewerItem } from '../../services/viewer/viewer-item';
import { useAccount, useServices } from '../../state/services-context';

export function VideoPage({ item, isActive }: { item: ViewerItem; isActive: boolean }): ReactNode {
  const { ImageView, VideoPlayer, isPictureInPictureSupported } = useServices().adapters.mediaViews;
  const thumbnailSource = useAccount().contentLoader.getThumbnailSource(item);
  const poster = thumbnailSource && <ImageView source={thumbnailSource} />;
  if (!isActive) return poster;

  // A temporary file may be a locked one, which must not stay on screen over other apps.
  const allowsPictureInPicture = item.source !== 'temporary' && isPictureInPictureSupported();
  return (
    <PlayerSourceLoader item={item} poster={poster}>
      {(playerProps) => (
        <VideoPlayer
          {...playerProps}
          allowsPictureInPicture={allowsPictureInPicture}
          Controls={VideoControls}
        />
      )}
    </PlayerSourceLoader>
  );
}
