import { type ReactNode, useState } from 'react';

import { PageFailure } from './PageFailure';
import { PageProgress } from './PageProgress';
import type { PlayerProps } from '../../interfaces/media-views';
import type { ViewerItem } from '../../services/viewer/viewer-item';
import { useViewerContent } from '../../state/viewer-content';

interface PlayerSourceLoaderProps {
  item: ViewerItem;
  /** Shown behind the player, and while its source loads. */
  poster?: ReactNode;
  children: (playerProps: Pick<PlayerProps, 'source' | 'onError'>) => ReactNode;
}

export function PlayerSourceLoader({ item, poster, children }: PlayerSourceLoaderProps): ReactNode {
  const [hasPlayerFailed, setHasPlayerFailed] = useState(false);
  const state = useViewerContent(
    (loader, options) =>
      hasPlayerFailed
        ? loader.throwPlaybackError(item, options)
        : loader.loadPlayerSource(item, options),
    Number(hasPlayerFailed),
  );

  if (state.status === 'failed') return <PageFailure error={state.error} />;
  return (
    <>
      {poster}
      {state.status === 'ready' ? (
        children({ source: state.content, onError: () => setHasPlayerFailed(true) })
      ) : (
        <PageProgress progress={state.loadedBytes / item.sizeBytes} />
      )}
    </>
  );
}
