import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import type { Playback } from '../../interfaces/media-views';

/** The viewer stays mounted under another screen, where its player would go on playing. */
export function usePauseOnBlur(playback: Playback): void {
  const navigation = useNavigation();
  const pausePlayback = useEffectEvent(() => {
    if (playback.isPlaying) playback.togglePlayback();
  });
  useEffect(() => navigation.addListener('blur', () => pausePlayback()), [navigation]);
}
