import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { ProgressBar } from '../../components/ProgressBar';
import { CardSkeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { formatBytes } from '../../lib/format-bytes';
import { getQuotaUsage } from '../../services/quota-usage';
import { useScanState, useSelectionTotalsQuery } from '../../state/library';
import { usePlanQuery } from '../../state/plan';
import { spacing } from '../../theme/tokens';

/** The size of the chosen albums against the free cloud space, when the server can report that. */
export function SelectionSizeCard({ albumIds }: { albumIds: string[] }): ReactNode {
  const { t } = useTranslation('onboarding');
  const { data: totals } = useSelectionTotalsQuery(albumIds);
  const { data: plan } = usePlanQuery();
  if (!totals) return <CardSkeleton />;

  return (
    <Card>
      <View accessible style={styles.totals}>
        <Text variant="title1" isTabular>
          {formatBytes(totals.sizeBytes)}
        </Text>
        <Text variant="footnote" color="textTertiary" isTabular>
          {t('albums.selectedCount', { count: totals.assetCount })}
        </Text>
      </View>
      {plan && (
        <QuotaComparison
          sizeBytes={totals.remainingBytes}
          freeBytes={getQuotaUsage(plan).freeBytes}
        />
      )}
    </Card>
  );
}

function QuotaComparison({
  sizeBytes,
  freeBytes,
}: {
  sizeBytes: number;
  freeBytes: number;
}): ReactNode {
  const { t } = useTranslation('onboarding');
  const isOverQuota = sizeBytes > freeBytes;
  const isCounting = ['pending', 'scanning'].includes(useScanState());
  const withinQuotaKey = isCounting ? 'albums.counting' : 'albums.withinQuota';
  return (
    <>
      <ProgressBar
        progress={Math.min(sizeBytes / Math.max(freeBytes, 1), 1)}
        color={isOverQuota ? 'danger' : 'accent'}
        label={t('albums.spaceNeeded')}
      />
      <Text variant="footnote" color="textSecondary">
        {t(isOverQuota ? 'albums.overQuota' : withinQuotaKey, {
          size: formatBytes(freeBytes),
        })}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  totals: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
});
