import { createElement, useImperativeHandle, useState } from 'react';

import type {
  MediaViews,
  Playback,
  PlayerProps,
  VideoPlayerProps,
  WebViewProps,
} from '../../src/interfaces/media-views';

const DURATION_MS = 60_000;

/** Host elements that keep their props, so that a test can read a source or fire an event. */
export function createFakeMediaViews(): MediaViews {
  return {
    isPictureInPictureSupported: () => true,
    AudioPlayer: FakeAudioPlayer,
    ImageView: (props) => createElement('ImageView', { ...props, testID: 'image-view' }),
    VideoPlayer: FakeVideoPlayer,
    WebView: FakeWebView,
  };
}

function FakeAudioPlayer({ children, ...props }: PlayerProps) {
  return createElement(
    'AudioPlayer',
    { ...props, testID: 'audio-player' },
    children(useFakePlayback()),
  );
}

function FakeVideoPlayer({ Controls, ...props }: VideoPlayerProps) {
  const [presentation, setPresentation] = useState('inline');
  const playback = {
    ...useFakePlayback(),
    enterFullscreen: () => setPresentation('fullscreen'),
    startPictureInPicture: props.allowsPictureInPicture
      ? () => setPresentation('picture-in-picture')
      : null,
  };
  const controls = createElement(Controls, { playback });
  return createElement('VideoPlayer', { ...props, presentation, testID: 'video-player' }, controls);
}

function FakeWebView({ ref, ...props }: WebViewProps) {
  const [receivedMessages, setReceivedMessages] = useState<string[]>([]);
  useImperativeHandle(ref, () => ({
    postMessage: (message) => setReceivedMessages((messages) => [...messages, message]),
  }));
  return createElement('WebView', { ...props, receivedMessages, testID: 'web-view' });
}

function useFakePlayback(): Playback {
  const [isPlaying, setIsPlaying] = useState(true);
  const [positionMs, seekTo] = useState(0);
  const togglePlayback = () => setIsPlaying(!isPlaying);
  return {
    isPlaying,
    isBuffering: false,
    positionMs,
    durationMs: DURATION_MS,
    togglePlayback,
    seekTo,
  };
}
