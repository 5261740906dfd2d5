import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';

import { queryKeys } from './query-keys';
import { useAccount, useServices } from './services-context';
import type { MediaAsset } from '../interfaces/media-library';
import type { ContentLoader } from '../services/viewer/content-loader';
import type { ContentOptions } from '../services/viewer/viewer-item';

export type ContentState<Content> =
  | { status: 'loading'; loadedBytes: number }
  | { status: 'failed'; error: unknown }
  | { status: 'ready'; content: Content };

const INITIAL_STATE = { status: 'loading', loadedBytes: 0 } as const;

/**
 * Loads content once per `loadKey`, and not while that is null. It is not a query, because the result
 * can name a temporary file, which is deleted on unmount and so must not be cached.
 */
export function useViewerContent<Content>(
  loadContent: (loader: ContentLoader, options: ContentOptions) => Promise<Content>,
  loadKey: number | null = 0,
): ContentState<Content> {
  const { contentLoader } = useAccount();
  const [state, setState] = useState<ContentState<Content>>(INITIAL_STATE);

  const startLoading = useEffectEvent((signal: AbortSignal) => {
    function publishState(nextState: ContentState<Content>) {
      if (!signal.aborted) setState(nextState);
    }
    const onProgress = (loadedBytes: number) => publishState({ status: 'loading', loadedBytes });
    loadContent(contentLoader, { signal, onProgress }).then(
      (content) => publishState({ status: 'ready', content }),
      (error: unknown) => publishState({ status: 'failed', error }),
    );
  });

  useEffect(() => {
    if (loadKey === null) return;
    const controller = new AbortController();
    startLoading(controller.signal);
    return () => {
      controller.abort();
      setState(INITIAL_STATE);
    };
  }, [loadKey]);

  return state;
}

export function useAssetDetailsQuery(assetId: string): UseQueryResult<MediaAsset | null> {
  const { mediaLibrary } = useServices().adapters;
  return useQuery({
    queryKey: [...queryKeys.library, 'asset-details', assetId],
    queryFn: async () => (await mediaLibrary.getAssets([assetId]))[0] ?? null,
  });
}
