import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { clamp } from 'react-native-reanimated';

import { PageBody } from './PageBody';
import { PlayerSourceLoader } from './PlayerSourceLoader';
import { Scrubber } from './Scrubber';
import { usePauseOnBlur } from './use-pause-on-blur';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Spinner } from '../../components/Spinner';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { TypeTile } from '../../components/TypeTile';
import type { Playback } from '../../interfaces/media-views';
import type { ViewerItem } from '../../services/viewer/viewer-item';
import { useServices } from '../../state/services-context';
import { createThemedStyles } from '../../theme/themed-styles';
import { radii, spacing } from '../../theme/tokens';

const SKIP_INTERVAL_MS = 15_000;
const PLAY_BUTTON_SIZE = 64;
const TILE_HEIGHT_FRACTION = 0.22;

export function AudioPage({ item }: { item: ViewerItem }): ReactNode {
  const { AudioPlayer } = useServices().adapters.mediaViews;
  return (
    <PlayerSourceLoader item={item}>
      {(playerProps) => (
        <AudioPlayer {...playerProps}>
          {(playback) => (
            <AudioControls title={item.name.replace(/\.\w+$/, '')} playback={playback} />
          )}
        </AudioPlayer>
      )}
    </PlayerSourceLoader>
  );
}

function AudioControls({ title, playback }: { title: string; playback: Playback }): ReactNode {
  const { t } = useTranslation('viewer');
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const command = playback.isPlaying ? 'pause' : 'play';
  usePauseOnBlur(playback);

  function seekBy(offsetMs: number) {
    playback.seekTo(clamp(playback.positionMs + offsetMs, 0, playback.durationMs));
  }

  return (
    <PageBody>
      <View style={styles.player}>
        <View style={styles.heading}>
          <TypeTile type="audio" size={Math.round(height * TILE_HEIGHT_FRACTION)} />
          <Text variant="title3" align="center" numberOfLines={2}>
            {title}
          </Text>
        </View>
        <Scrubber playback={playback} />
        <View style={styles.buttons}>
          <IconButton
            icon="play-back"
            label={t('player.skipBack')}
            onPress={() => seekBy(-SKIP_INTERVAL_MS)}
          />
          <Touchable
            aria-label={t(`player.${command}`)}
            onPress={playback.togglePlayback}
            style={styles.playButton}
          >
            {playback.isBuffering ? (
              <Spinner color="onAccent" />
            ) : (
              <Icon name={command} size="lg" color="onAccent" />
            )}
          </Touchable>
          <IconButton
            icon="play-forward"
            label={t('player.skipForward')}
            onPress={() => seekBy(SKIP_INTERVAL_MS)}
          />
        </View>
      </View>
    </PageBody>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  player: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xxl,
  },
  heading: { alignItems: 'center', gap: spacing.xl },
  buttons: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
  },
  playButton: {
    width: PLAY_BUTTON_SIZE,
    height: PLAY_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.capsule,
    backgroundColor: colors.accent,
  },
}));
