import type { ComponentType, ReactNode, Ref } from 'react';

/** A server URL, a local file, or an asset of the media library. */
export interface MediaSource {
  uri: string;
  headers?: Record<string, string>;
  /** Without it, the content is kept out of every image cache. */
  isCacheable?: boolean;
}

export interface ImageViewProps {
  source: MediaSource;
  onLoad?: (size: { width: number; height: number }) => void;
  onError?: () => void;
}

export interface Playback {
  isPlaying: boolean;
  isBuffering: boolean;
  positionMs: number;
  /** 0 until the file has loaded. */
  durationMs: number;
  /** Starts from the beginning when the end has been reached. */
  togglePlayback: () => void;
  seekTo: (positionMs: number) => void;
}

export interface VideoPlayback extends Playback {
  enterFullscreen: () => void;
  /** Null without `allowsPictureInPicture`. */
  startPictureInPicture: (() => void) | null;
}

/** A player starts when it mounts, and renders its controls through `children`. */
export interface PlayerProps {
  source: MediaSource;
  onError: () => void;
  children: (playback: Playback) => ReactNode;
}

export interface VideoPlayerProps extends Omit<PlayerProps, 'children'> {
  /** Rendered over the video. */
  Controls: ComponentType<{ playback: VideoPlayback }>;
  allowsPictureInPicture: boolean;
}

export interface WebViewHandle {
  postMessage(message: string): void;
}

export interface WebViewProps {
  /** The only page that the view shows: it refuses every navigation. */
  html: string;
  /** Receives what the page passes to `window.ReactNativeWebView.postMessage`. */
  onMessage: (message: string) => void;
  /** Called when the system ends the page's process, usually for lack of memory. */
  onCrash: () => void;
  ref?: Ref<WebViewHandle>;
}

/** The native views behind the viewer. Each fills its parent. */
export interface MediaViews {
  ImageView: ComponentType<ImageViewProps>;
  VideoPlayer: ComponentType<VideoPlayerProps>;
  AudioPlayer: ComponentType<PlayerProps>;
  WebView: ComponentType<WebViewProps>;
  isPictureInPictureSupported: () => boolean;
}
