import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FadingControls } from './FadingControls';
import { useItemSummary } from './use-item-summary';
import type { ViewerProps } from './viewer-props';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { createThemedStyles, getFloatingStyle } from '../../theme/themed-styles';
import { radii, sizes, spacing } from '../../theme/tokens';

interface ViewerTopBarProps extends Pick<
  ViewerProps,
  'item' | 'titleAccessory' | 'onClose' | 'onOpenMenu'
> {
  onHeightChange: (height: number) => void;
}

export function ViewerTopBar({
  titleAccessory,
  item,
  onClose,
  onOpenMenu,
  onHeightChange,
}: ViewerTopBarProps): ReactNode {
  const { t } = useTranslation(['viewer', 'common']);
  const styles = useStyles();
  const summary = useItemSummary(item);
  const { top } = useSafeAreaInsets();

  return (
    <FadingControls
      onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
      style={[styles.bar, { top }]}
    >
      <View style={styles.capsule}>
        <IconButton icon="chevron-down" label={t('common:close')} onPress={onClose} />
      </View>
      <View style={[styles.capsule, styles.title]}>
        <Text
          role="heading"
          variant="subheadStrong"
          numberOfLines={1}
          ellipsizeMode="middle"
          align="center"
        >
          {item.name}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={1} align="center">
          {summary}
        </Text>
      </View>
      {titleAccessory}
      {onOpenMenu ? (
        <View style={styles.capsule}>
          <IconButton icon="ellipsis-horizontal" label={t('moreActions')} onPress={onOpenMenu} />
        </View>
      ) : (
        <View style={styles.spacer} />
      )}
    </FadingControls>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  capsule: { ...getFloatingStyle(colors), borderRadius: radii.capsule },
  title: { flexShrink: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  spacer: { width: sizes.touchTarget },
}));
