import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FileIndicators } from './FileIndicators';
import type { FileControlProps } from './FileRow';
import { FileThumbnail } from './FileThumbnail';
import { useItemStatus } from './use-item-status';
import { Badge } from '../../components/Badge';
import { Checkbox } from '../../components/Checkbox';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatBytes } from '../../lib/format-bytes';
import { formatAge } from '../../lib/format-date';
import { formatDuration } from '../../lib/format-duration';
import { createThemedStyles } from '../../theme/themed-styles';
import { radii, spacing } from '../../theme/tokens';

export const CELL_MARGIN = 5;

export function FileCell({ item, onPress, onOpenMenu, isSelected }: FileControlProps): ReactNode {
  const { t } = useTranslation('files');
  const styles = useStyles();
  const status = useItemStatus(item);
  const isSelectable = isSelected !== undefined;
  const detail = item.kind === 'folder' ? formatAge(item.updatedAt) : formatBytes(item.sizeBytes);

  return (
    <View style={styles.cell}>
      <Touchable
        role={isSelectable ? 'checkbox' : 'button'}
        aria-checked={isSelected}
        haptic={isSelectable ? 'light' : undefined}
        onPress={onPress}
        onLongPress={isSelectable ? undefined : onOpenMenu}
        style={styles.card}
      >
        <FileThumbnail item={item}>
          {item.durationMs !== null && (
            <View style={styles.duration}>
              <Badge tone="media" icon="play" label={formatDuration(item.durationMs)} />
            </View>
          )}
        </FileThumbnail>
        <View style={styles.caption}>
          <Text variant="captionMedium" numberOfLines={1} ellipsizeMode="middle">
            {item.name}
          </Text>
          <View style={styles.detailLine}>
            <Text variant="caption" color={status?.color ?? 'textTertiary'} style={styles.detail}>
              {status?.text ?? detail}
            </Text>
            <FileIndicators item={item} />
          </View>
        </View>
        {isSelectable && (
          <View style={[styles.selection, isSelected && styles.selected]}>
            <Checkbox isChecked={isSelected} isOnMedia={item.thumbnailState === 'ready'} />
          </View>
        )}
      </Touchable>
      {!isSelectable && (
        <Touchable
          aria-label={t('menuFor', { name: item.name })}
          onPress={onOpenMenu}
          style={styles.menuButton}
        >
          <View style={styles.menuIcon}>
            <Icon name="ellipsis-horizontal" size="sm" color="textSecondary" />
          </View>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cell: { flex: 1, margin: CELL_MARGIN },
  card: {
    flexGrow: 1,
    overflow: 'hidden',
    borderRadius: radii.md,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.borderStrong,
  },
  duration: { position: 'absolute', start: spacing.xs, bottom: spacing.xs },
  caption: { gap: spacing.xxs, padding: spacing.sm },
  detailLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
  detail: { flex: 1 },
  selection: {
    ...StyleSheet.absoluteFill,
    alignItems: 'flex-end',
    padding: spacing.xs,
    borderRadius: radii.md,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selected: { borderColor: colors.accent },
  menuButton: { position: 'absolute', top: 0, end: 0, alignItems: 'flex-end', padding: spacing.xs },
  menuIcon: {
    padding: spacing.xs,
    borderRadius: radii.capsule,
    backgroundColor: colors.floatingBackground,
  },
}));
