import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewProps } from 'react-native';

import type { PageDirection } from './pager-position';
import { Text } from '../../components/Text';
import { createThemedStyles, getFloatingStyle } from '../../theme/themed-styles';
import { radii, spacing } from '../../theme/tokens';

/** A larger title would cover the content and leave no room for the name. */
const MAX_FONT_SCALE = 1.3;

export interface ViewerTitleProps {
  title: string;
  subtitle: string;
  /** Makes the title an adjustable control, because a screen reader takes the pager's swipes. */
  onTurnPage?: (direction: PageDirection) => void;
}

export function ViewerTitle({ title, subtitle, onTurnPage }: ViewerTitleProps): ReactNode {
  const { t } = useTranslation('viewer');
  const styles = useStyles();
  const pagerProps: ViewProps | undefined = onTurnPage && {
    accessible: true,
    accessibilityRole: 'adjustable',
    'aria-label': t('pager.label'),
    'aria-valuetext': t('pager.value', { title, subtitle }),
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: ({ nativeEvent }) =>
      onTurnPage(nativeEvent.actionName === 'increment' ? 'next' : 'previous'),
  };

  return (
    <View {...pagerProps} style={styles.capsule}>
      <Text
        role="heading"
        variant="subheadStrong"
        numberOfLines={1}
        ellipsizeMode="middle"
        align="center"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {title}
      </Text>
      <Text
        variant="caption"
        color="textSecondary"
        numberOfLines={1}
        align="center"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {subtitle}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  capsule: {
    ...getFloatingStyle(colors),
    flexShrink: 1,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.capsule,
  },
}));
