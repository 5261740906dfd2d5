import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BackupBadge } from './BackupBadge';
import { Badge } from '../../components/Badge';
import { Checkbox } from '../../components/Checkbox';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { formatDuration } from '../../lib/format-duration';
import type { CleanupCandidate } from '../../state/cleanup';
import { createThemedStyles } from '../../theme/themed-styles';
import { radii, spacing } from '../../theme/tokens';
import { AssetThumbnail } from '../common/AssetThumbnail';

interface CandidateTileProps {
  item: CleanupCandidate;
  isSelected: boolean;
  onToggle: (item: CleanupCandidate) => void;
  onOpen: (item: CleanupCandidate) => void;
}

export function CandidateTile({
  item,
  isSelected,
  onToggle,
  onOpen,
}: CandidateTileProps): ReactNode {
  const { t } = useTranslation('cleanup');
  const styles = useStyles();
  // Every tile outside a group is backed up, so a badge would only hide its picture.
  const isInGroup = item.referenceId !== null;
  const isKept = item.id === item.referenceId && !isSelected;

  return (
    <View>
      <Touchable
        aria-label={t('openNamed', { name: item.name })}
        onPress={() => onOpen(item)}
        onLongPress={() => onToggle(item)}
      >
        <AssetThumbnail
          assetId={item.id}
          mediaType={item.kind === 'video' ? 'video' : 'photo'}
          radius={radii.md}
        />
      </Touchable>
      <View style={[StyleSheet.absoluteFill, styles.overlay, isSelected && styles.selected]}>
        <View style={styles.indicators}>
          {item.durationMs !== null && (
            <Badge tone="media" label={formatDuration(item.durationMs)} />
          )}
          {item.isFavorite && (
            <View style={styles.favorite}>
              <Icon name="heart" size="xs" color="onMedia" label={t('favorite')} />
            </View>
          )}
        </View>
        {isKept && <Badge tone="media" icon="star" label={t('keep')} />}
        {isInGroup && !isKept && <BackupBadge item={item} isOnMedia />}
      </View>
      <Touchable
        role="checkbox"
        aria-checked={isSelected}
        aria-label={t('selectNamed', { name: item.name })}
        haptic="light"
        onPress={() => onToggle(item)}
        style={styles.checkbox}
      >
        <Checkbox isChecked={isSelected} isOnMedia />
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  overlay: {
    justifyContent: 'space-between',
    padding: spacing.xxs,
    borderRadius: radii.md,
    borderWidth: 2,
    borderColor: 'transparent',
    pointerEvents: 'none',
  },
  selected: { borderColor: colors.accent },
  indicators: { alignItems: 'flex-end', gap: spacing.xxs },
  favorite: {
    padding: spacing.xs,
    borderRadius: radii.capsule,
    backgroundColor: colors.mediaScrim,
  },
  checkbox: { position: 'absolute', top: 0, start: 0, padding: spacing.sm },
}));
