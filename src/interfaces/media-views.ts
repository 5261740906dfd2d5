import type { ComponentType, ReactNode, Ref } from 'react';

/** A server URL, a local file, or an asset of the media library. */
export interface MediaSource {
  uri: string;
  headers?: Record<string, string>;
  /** Without it, the content is kept out of every image cache. */
  cacheKey?: string;
}

export interface ImageViewProps {
  source: MediaSource;
  onLoad: (size: { width: number; height: number }) => void;
  onError?: () => void;
}

export interface VideoPlayerProps {
  source: MediaSource;
  onError: () => void;
  ref?: Ref<{ startPictureInPicture(): Promise<void> }>;
}

export interface AudioPlayback {
  isPlaying: boolean;
  positionMs: number;
  /** 0 until the file has loaded. */
  durationMs: number;
  togglePlayback(): void;
  seekTo(positionMs: number): void;
}

export interface AudioPlayerProps {
  source: MediaSource;
  onError: () => void;
  children: (playback: AudioPlayback) => ReactNode;
}

export interface WebViewProps {
  /** The only page that the view shows: it refuses every navigation. */
  html: string;
  /** Receives what the page passes to `window.ReactNativeWebView.postMessage`. */
  onMessage: (message: string) => void;
  /** Called when the system ends the page's process, usually for lack of memory. */
  onCrash: () => void;
  ref?: Ref<{ postMessage(message: string): void }>;
}

/** The native views behind the viewer. Each fills its parent. */
export interface MediaViews {
  ImageView: ComponentType<ImageViewProps>;
  VideoPlayer: ComponentType<VideoPlayerProps>;
  AudioPlayer: ComponentType<AudioPlayerProps>;
  WebView: ComponentType<WebViewProps>;
}
