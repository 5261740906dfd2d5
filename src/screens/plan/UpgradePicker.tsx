import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PremiumBenefits } from './PremiumBenefits';
import { UpgradeCard } from './UpgradeCard';
import { SectionLabel } from '../../components/SectionLabel';
import { CardSkeleton } from '../../components/Skeleton';
import type { Upgrade } from '../../services/plan/upgrades';
import { spacing } from '../../theme/tokens';
import { RetryBanner } from '../common/RetryBanner';

interface UpgradePickerProps {
  label: string;
  offersQuery: UseQueryResult;
  upgrades: Upgrade[];
  selectedId: string | undefined;
  onSelect: (id: string) => void;
}

export function UpgradePicker({
  label,
  offersQuery,
  upgrades,
  selectedId,
  onSelect,
}: UpgradePickerProps): ReactNode {
  return (
    <View>
      <SectionLabel>{label}</SectionLabel>
      {upgrades.length === 0 ? (
        <OffersPlaceholder query={offersQuery} />
      ) : (
        <View role="radiogroup" style={styles.options}>
          {upgrades.map((upgrade) => (
            <UpgradeCard
              key={upgrade.id}
              upgrade={upgrade}
              isSelected={upgrade.id === selectedId}
              onPress={() => onSelect(upgrade.id)}
            />
          ))}
        </View>
      )}
      <PremiumBenefits />
    </View>
  );
}

function OffersPlaceholder({ query }: { query: UseQueryResult }): ReactNode {
  const { t } = useTranslation('plan');
  if (query.isPending) return <CardSkeleton />;
  return (
    <RetryBanner
      icon="storefront-outline"
      message={query.isError ? t('pricesError') : t('tiers.none')}
      onRetry={query.refetch}
    />
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.md },
});
