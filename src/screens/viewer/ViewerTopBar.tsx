import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FadingControls } from './FadingControls';
import type { ViewerProps } from './viewer-props';
import { ViewerTitle, type ViewerTitleProps } from './ViewerTitle';
import { IconButton } from '../../components/IconButton';
import { createThemedStyles, getFloatingStyle } from '../../theme/themed-styles';
import { radii, sizes, spacing } from '../../theme/tokens';

interface ViewerTopBarProps
  extends ViewerTitleProps, Pick<ViewerProps, 'titleAccessory' | 'onClose' | 'onOpenMenu'> {
  onHeightChange: (height: number) => void;
}

export function ViewerTopBar({
  titleAccessory,
  onClose,
  onOpenMenu,
  onHeightChange,
  ...titleProps
}: ViewerTopBarProps): ReactNode {
  const { t } = useTranslation(['viewer', 'common']);
  const styles = useStyles();
  const { top } = useSafeAreaInsets();

  return (
    <FadingControls
      onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
      style={[styles.bar, { top }]}
    >
      <View style={styles.capsule}>
        <IconButton icon="chevron-down" label={t('common:close')} onPress={onClose} />
      </View>
      <ViewerTitle {...titleProps} />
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
  spacer: { width: sizes.touchTarget },
}));
