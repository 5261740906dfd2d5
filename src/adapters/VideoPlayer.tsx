import { useEvent, useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { hasReachedEnd, toMilliseconds } from './playback-time';
import type { VideoPlayerProps } from '../interfaces/media-views';

const TIME_UPDATE_INTERVAL_SECONDS = 0.25;

export function VideoPlayer({
  source,
  allowsPictureInPicture,
  onError,
  Controls,
}: VideoPlayerProps): ReactNode {
  const viewRef = useRef<VideoView>(null);
  const [positionMs, setPositionMs] = useState(0);
  const player = useVideoPlayer(source, (createdPlayer) => {
    createdPlayer.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_SECONDS;
  });
  const { isPlaying } = useEvent(player, 'playingChange', { isPlaying: false });
  const { status } = useEvent(player, 'statusChange', { status: player.status });

  useEventListener(player, 'timeUpdate', (event) =>
    setPositionMs(toMilliseconds(event.currentTime)),
  );
  useEffect(() => {
    player.play();
  }, [player]);
  useEffect(() => {
    if (status === 'error') onError();
  }, [status, onError]);

  function seekTo(targetMs: number) {
    setPositionMs(targetMs);
    player.seekBy(targetMs / 1000 - player.currentTime);
  }

  function togglePlayback() {
    if (isPlaying) return player.pause();
    if (hasReachedEnd(player)) player.replay();
    player.play();
  }

  return (
    <>
      <VideoView
        ref={viewRef}
        player={player}
        nativeControls={false}
        contentFit="contain"
        allowsPictureInPicture={allowsPictureInPicture}
        startsPictureInPictureAutomatically={allowsPictureInPicture && isPlaying}
        // Android's default surface does not follow the pager's transforms.
        surfaceType="textureView"
        style={styles.video}
      />
      <Controls
        playback={{
          isPlaying,
          isBuffering: status === 'loading',
          positionMs,
          durationMs: toMilliseconds(player.duration),
          togglePlayback,
          seekTo,
          enterFullscreen: () => void viewRef.current?.enterFullscreen(),
          startPictureInPicture: allowsPictureInPicture
            ? () => void viewRef.current?.startPictureInPicture()
            : null,
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  video: { position: 'absolute', width: '100%', height: '100%' },
});
