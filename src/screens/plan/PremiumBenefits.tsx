import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { gutters, spacing } from '../../theme/tokens';

const BENEFITS = ['originals', 'privacy', 'retention'] as const;

export function PremiumBenefits(): ReactNode {
  const { t } = useTranslation('plan');
  return (
    <View style={styles.list}>
      {BENEFITS.map((benefit) => (
        <View key={benefit} style={styles.row}>
          <Icon name="checkmark" color="success" />
          <Text color="textSecondary" style={styles.text}>
            {t(`benefits.${benefit}`)}
          </Text>
        </View>
      ))}
      <Text variant="caption" color="textTertiary">
        {t('buy.terms')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md, paddingTop: spacing.lg, paddingHorizontal: gutters.list },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
