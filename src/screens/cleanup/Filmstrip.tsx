import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Checkbox } from '../../components/Checkbox';
import { Touchable } from '../../components/Touchable';
import { isCandidateSelected, type Selection } from '../../services/cleanup/selection';
import type { CleanupCandidate } from '../../state/cleanup';
import { createThemedStyles } from '../../theme/themed-styles';
import { gutters, radii, spacing } from '../../theme/tokens';
import { AssetThumbnail } from '../common/AssetThumbnail';

const FRAME_SIZE = 56;

export interface FilmstripProps {
  /** The shot on screen. */
  item: CleanupCandidate;
  group: readonly CleanupCandidate[];
  selection: Selection;
  onItemChange: (item: CleanupCandidate) => void;
}

export function Filmstrip({ item, group, selection, onItemChange }: FilmstripProps): ReactNode {
  const { t } = useTranslation('cleanup');
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.strip}
    >
      {group.map((shot) => (
        <Touchable
          key={shot.id}
          role="radio"
          aria-checked={shot.id === item.id}
          aria-label={t('compare.show', { name: shot.name })}
          onPress={() => onItemChange(shot)}
          style={[styles.frame, shot.id === item.id && styles.currentFrame]}
        >
          <AssetThumbnail assetId={shot.id} size={FRAME_SIZE} radius={radii.md}>
            {isCandidateSelected(selection, shot) && (
              <View style={styles.mark}>
                <Checkbox isChecked />
              </View>
            )}
          </AssetThumbnail>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  strip: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: gutters.list,
  },
  frame: {
    padding: spacing.xxs,
    borderRadius: radii.lg,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  currentFrame: { borderColor: colors.onMedia },
  mark: { position: 'absolute', top: spacing.xxs, start: spacing.xxs },
}));
