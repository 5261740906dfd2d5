import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './IconButton';
import { Overlay, type OverlayControlProps } from './Overlay';
import { Text } from './Text';
import { useSheetMotion } from './use-sheet-motion';
import { createThemedStyles } from '../theme/themed-styles';
import { gutters, radii, spacing } from '../theme/tokens';

const heightFractions = { tall: 0.72, full: 0.9 };

export interface SheetHeaderProps {
  title?: string;
  subtitle?: string;
  leading?: ReactNode;
  onClose: () => void;
}

interface SheetProps extends Omit<OverlayControlProps, 'onShown'>, SheetHeaderProps {
  height?: 'content' | keyof typeof heightFractions;
  children: ReactNode;
}

export function Sheet({ onDismissed, ...panelProps }: SheetProps): ReactNode {
  const { isVisible, onClose } = panelProps;
  return (
    <Overlay
      isVisible={isVisible}
      onClose={onClose}
      onDismissed={onDismissed}
      onBackdropPress={onClose}
    >
      <SheetPanel {...panelProps} />
    </Overlay>
  );
}

function SheetPanel({
  isVisible,
  height = 'content',
  children,
  ...headerProps
}: Omit<SheetProps, 'onDismissed'>): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const { slideStyle, dragGesture } = useSheetMotion(isVisible, headerProps.onClose);
  const sizeStyle = {
    height: height === 'content' ? undefined : windowHeight * heightFractions[height],
    paddingBottom: Math.max(insets.bottom, spacing.lg),
  };

  return (
    <View style={[styles.container, { paddingTop: insets.top + spacing.md }]}>
      <Animated.View style={[styles.panel, sizeStyle, slideStyle]}>
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>
            <View style={styles.handle} />
            <SheetHeader {...headerProps} />
          </View>
        </GestureDetector>
        <View style={styles.content}>{children}</View>
      </Animated.View>
    </View>
  );
}

function SheetHeader({ title, subtitle, leading, onClose }: SheetHeaderProps): ReactNode {
  const { t } = useTranslation('common');
  const styles = useStyles();
  return (
    <View style={styles.header}>
      {leading}
      <View style={styles.headerText}>
        {title ? (
          <Text role="heading" variant="headline" numberOfLines={2}>
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text variant="footnote" color="textTertiary">
            {subtitle}
          </Text>
        ) : null}
      </View>
      <IconButton icon="close" label={t('close')} color="textTertiary" onPress={onClose} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  handle: {
    width: 36,
    height: 5,
    alignSelf: 'center',
    marginTop: spacing.sm,
    borderRadius: radii.capsule,
    backgroundColor: colors.borderStrong,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingStart: gutters.list,
    paddingEnd: spacing.sm,
  },
  headerText: { flex: 1 },
  content: { flexGrow: 1, flexShrink: 1 },
}));
