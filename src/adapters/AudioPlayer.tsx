import { setAudioModeAsync, useAudioPlayer, useAudioPlayerStatus } from 'expo-audio';
import { type ReactNode, useEffect } from 'react';

import { hasReachedEnd, toMilliseconds } from './playback-time';
import type { PlayerProps } from '../interfaces/media-views';

const UPDATE_INTERVAL_MS = 250;

export function AudioPlayer({ source, onError, children }: PlayerProps): ReactNode {
  const player = useAudioPlayer(source, { updateInterval: UPDATE_INTERVAL_MS });
  const status = useAudioPlayerStatus(player);

  useEffect(() => {
    void setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'doNotMix' });
    player.play();
  }, [player]);
  useEffect(() => {
    if (status.error) onError();
  }, [status.error, onError]);

  function togglePlayback() {
    if (status.playing) return player.pause();
    if (hasReachedEnd(player)) void player.seekTo(0);
    player.play();
  }

  return children({
    isPlaying: status.playing,
    isBuffering: status.isBuffering,
    positionMs: toMilliseconds(status.currentTime),
    durationMs: toMilliseconds(status.duration),
    togglePlayback,
    seekTo: (positionMs) => void player.seekTo(positionMs / 1000),
  });
}
