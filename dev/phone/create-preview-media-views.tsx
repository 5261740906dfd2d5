import { type ComponentType, useEffect, useEffectEvent, useState } from 'react';

import { IframeWebView } from './IframeWebView';
import { AudioPlayer } from '../../src/adapters/AudioPlayer';
import { ImageView } from '../../src/adapters/ImageView';
import { VideoPlayer } from '../../src/adapters/VideoPlayer';
import type { MediaSource, MediaViews } from '../../src/interfaces/media-views';
import { readSource } from '../../test/fakes/byte-source';
import type { PortableFakes } from '../../test/fakes/create-portable-fakes';

/** The app's own views, given object URLs: a media element sends no headers and has no fake files. */
export function createPreviewMediaViews({ fileSystem, httpClient }: PortableFakes): MediaViews {
  async function createBrowserUrl({ uri, headers }: MediaSource): Promise<string> {
    if (uri.startsWith('file:')) {
      return URL.createObjectURL(new Blob([await readSource(fileSystem.getContent(uri))]));
    }
    if (!headers) return uri;
    const response = await httpClient.fetch(new Request(uri, { headers }));
    if (!response.ok) throw new Error(`GET ${uri} returned status ${response.status}`);
    return URL.createObjectURL(await response.blob());
  }

  function withBrowserUrl<Props extends { source: MediaSource; onError?: () => void }>(
    View: ComponentType<Props>,
  ): ComponentType<Props> {
    return function BrowserUrlView(props) {
      const [uri, setUri] = useState<string>();
      const loadUrl = useEffectEvent(() =>
        createBrowserUrl(props.source).then(setUri, () => props.onError?.()),
      );
      useEffect(() => void loadUrl(), [props.source.uri]);
      useEffect(() => () => URL.revokeObjectURL(uri ?? ''), [uri]);
      return uri ? <View {...props} source={{ uri }} /> : null;
    };
  }

  return {
    AudioPlayer: withBrowserUrl(AudioPlayer),
    ImageView: withBrowserUrl(ImageView),
    VideoPlayer: withBrowserUrl(VideoPlayer),
    WebView: IframeWebView,
    isPictureInPictureSupported: () => document.pictureInPictureEnabled,
  };
}
