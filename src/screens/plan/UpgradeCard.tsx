import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Checkbox } from '../../components/Checkbox';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatBytes } from '../../lib/format-bytes';
import { estimatePhotoCount, type Upgrade } from '../../services/plan/upgrades';
import { createThemedStyles } from '../../theme/themed-styles';
import { radii, spacing } from '../../theme/tokens';
import { useLargeText } from '../../theme/use-large-text';

const BORDER_WIDTH = 2;

interface UpgradeCardProps {
  upgrade: Upgrade;
  isSelected: boolean;
  onPress: () => void;
}

export function UpgradeCard({ upgrade, isSelected, onPress }: UpgradeCardProps): ReactNode {
  const { t } = useTranslation('plan', { keyPrefix: 'tiers' });
  const styles = useStyles();
  const isLargeText = useLargeText();
  const { displayPrice, isRecommended, period, quotaBytes } = upgrade;

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      haptic="light"
      onPress={onPress}
      style={[styles.card, !isLargeText && styles.row, isSelected && styles.selected]}
    >
      <Checkbox isChecked={isSelected} />
      <View style={styles.tier}>
        <Text variant="headline">{formatBytes(quotaBytes)}</Text>
        <Text variant="footnote" color={isRecommended ? 'accentText' : 'textSecondary'}>
          {isRecommended
            ? t('fitsLibrary')
            : t('capacity', { count: estimatePhotoCount(quotaBytes) })}
        </Text>
      </View>
      <View style={!isLargeText && styles.price}>
        <Text variant="headline">{displayPrice}</Text>
        <Text variant="footnote" color="textSecondary">
          {t(period)}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg - BORDER_WIDTH,
    borderRadius: radii.group,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.cardBackground,
    backgroundColor: colors.cardBackground,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  selected: { borderColor: colors.accent },
  tier: { flexGrow: 1, flexShrink: 1 },
  price: { alignItems: 'flex-end' },
}));
