import { isPictureInPictureSupported } from 'expo-video';

import { AudioPlayer } from './AudioPlayer';
import { ImageView } from './ImageView';
import { SandboxedWebView } from './SandboxedWebView';
import { VideoPlayer } from './VideoPlayer';
import type { MediaViews } from '../interfaces/media-views';

export function createMediaViews(): MediaViews {
  return {
    AudioPlayer,
    ImageView,
    VideoPlayer,
    WebView: SandboxedWebView,
    isPictureInPictureSupported,
  };
}
