import { Image } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BackupBadge } from './BackupBadge';
import { Filmstrip, type FilmstripProps } from './Filmstrip';
import { Badge } from '../../components/Badge';
import { Checkbox } from '../../components/Checkbox';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useBottomInset } from '../../components/use-bottom-inset';
import { formatBytes } from '../../lib/format-bytes';
import { isCandidateSelected } from '../../services/cleanup/selection';
import type { CleanupCandidate } from '../../state/cleanup';
import { useServices } from '../../state/services-context';
import { createThemedStyles } from '../../theme/themed-styles';
import { gutters, radii, spacing } from '../../theme/tokens';
import { ZoomableView } from '../viewer/ZoomableView';

interface ComparisonViewProps extends FilmstripProps {
  onToggle: (item: CleanupCandidate) => void;
  onClose: () => void;
}

/** The zoom stays when the shot changes, so the same detail can be compared across the group. */
export function ComparisonView({
  onToggle,
  onClose,
  ...filmstripProps
}: ComparisonViewProps): ReactNode {
  const { item, group, selection, onItemChange } = filmstripProps;
  const { t } = useTranslation(['cleanup', 'common']);
  const styles = useStyles();
  const { mediaLibrary } = useServices().adapters;
  const paddingTop = useSafeAreaInsets().top + spacing.sm;
  const paddingBottom = useBottomInset();
  const position = group.findIndex(({ id }) => id === item.id) + 1;
  const isSelected = isCandidateSelected(selection, item);
  const { width, height } = item;

  return (
    <View style={styles.screen}>
      <StatusBar style="light" />
      <ZoomableView
        label={item.name}
        pictureSize={{ width, height }}
        onTap={() => onItemChange(group[position % group.length] ?? item)}
      >
        <Image
          source={{ uri: mediaLibrary.getDisplayUri(item.id) }}
          contentFit="contain"
          cachePolicy="memory"
          allowDownscaling={false}
          style={styles.picture}
        />
      </ZoomableView>

      <View style={[styles.bar, styles.topBar, { paddingTop }]}>
        <IconButton variant="media" icon="close" label={t('common:close')} onPress={onClose} />
        <View style={styles.title}>
          <Text role="heading" variant="subheadStrong" color="onMedia" isTabular>
            {t('compare.position', { position, total: group.length })}
          </Text>
          <Text variant="caption" color="onMediaSecondary" isTabular>
            {t('compare.details', { width, height, size: formatBytes(item.localBytes) })}
          </Text>
        </View>
        <View style={styles.badges}>
          {item.id === item.referenceId && (
            <Badge tone="accent" icon="star" label={t('compare.best')} />
          )}
          {item.isFavorite && <Badge tone="media" icon="heart" label={t('favorite')} />}
        </View>
      </View>

      <View style={[styles.bar, styles.bottomBar, { paddingBottom }]}>
        <Filmstrip {...filmstripProps} />
        <Touchable
          role="checkbox"
          aria-checked={isSelected}
          haptic="light"
          onPress={() => onToggle(item)}
          style={styles.toggle}
        >
          <Checkbox isChecked={isSelected} isOnMedia />
          <Text variant="subheadStrong" color="onMedia" style={styles.title}>
            {t('compare.remove')}
          </Text>
          <BackupBadge item={item} isOnMedia />
        </Touchable>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.mediaBackground },
  picture: { flex: 1 },
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    gap: spacing.sm,
    backgroundColor: colors.mediaScrim,
  },
  topBar: {
    top: 0,
    flexDirection: 'row',
    alignItems: 'center',
    paddingBottom: spacing.sm,
    paddingStart: spacing.sm,
    paddingEnd: gutters.list,
  },
  bottomBar: {
    bottom: 0,
    paddingTop: spacing.lg,
    borderTopLeftRadius: radii.floating,
    borderTopRightRadius: radii.floating,
  },
  title: { flex: 1 },
  badges: { alignItems: 'flex-end', gap: spacing.xxs },
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: gutters.list,
  },
}));
