import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { FadingControls } from './FadingControls';
import { PageProgress } from './PageProgress';
import { Scrubber } from './Scrubber';
import { usePauseOnBlur } from './use-pause-on-blur';
import { useViewer } from './viewer-context';
import { IconButton } from '../../components/IconButton';
import type { VideoPlayback } from '../../interfaces/media-views';
import { createThemedStyles, getFloatingStyle } from '../../theme/themed-styles';
import { radii, spacing } from '../../theme/tokens';

export function VideoControls({ playback }: { playback: VideoPlayback }): ReactNode {
  const { t } = useTranslation('viewer');
  const styles = useStyles();
  const { bottomInset, toggleControls } = useViewer();
  const { isPlaying, isBuffering, togglePlayback, startPictureInPicture, enterFullscreen } =
    playback;
  const command = isPlaying ? 'pause' : 'play';
  usePauseOnBlur(playback);

  return (
    <>
      <Pressable accessible={false} onPress={toggleControls} style={StyleSheet.absoluteFill} />
      {isBuffering && <PageProgress />}
      <FadingControls style={{ bottom: bottomInset }}>
        <View style={styles.card}>
          <IconButton icon={command} label={t(`player.${command}`)} onPress={togglePlayback} />
          <View style={styles.scrubber}>
            <Scrubber playback={playback} />
          </View>
          {startPictureInPicture && (
            <IconButton
              icon="browsers-outline"
              label={t('player.pictureInPicture')}
              onPress={startPictureInPicture}
            />
          )}
          <IconButton icon="expand" label={t('player.fullscreen')} onPress={enterFullscreen} />
        </View>
      </FadingControls>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    ...getFloatingStyle(colors),
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.floating,
  },
  scrubber: { flex: 1, paddingHorizontal: spacing.sm },
}));
