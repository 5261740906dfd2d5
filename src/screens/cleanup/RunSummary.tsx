import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { hasRemovalWarnings, RemovalWarnings } from './RemovalWarnings';
import { SkippedItemsGroup } from './SkippedItemsGroup';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/use-announcement';
import { formatBytes } from '../../lib/format-bytes';
import type { CleanupResult } from '../../services/cleanup/cleanup-result';
import { useBreakdownQuery } from '../../state/phone-storage';
import { useServices } from '../../state/services-context';
import { playHaptic } from '../../theme/haptics';
import { gutters, spacing } from '../../theme/tokens';
import { PhoneStorageBar } from '../phone-storage/PhoneStorageBar';

const TILE_SIZE = 96;

export function RunSummary({ result }: { result: CleanupResult }): ReactNode {
  const { t } = useTranslation('cleanup');
  const isIos = useServices().adapters.device.platform === 'ios';
  const { removedCount, removedAssetCount, freedBytes, skippedItems } = result;
  const isEverythingStored = !hasRemovalWarnings(result);
  const hasRemoved = removedCount > 0;
  const title = hasRemoved
    ? t('summary.freed', { size: formatBytes(freedBytes) })
    : t('run.failedTitle');
  useAnnouncement(title);
  useEffect(() => playHaptic(hasRemoved ? 'success' : 'error'), [hasRemoved]);

  return (
    <>
      <View style={styles.headline}>
        <IconTile
          icon={hasRemoved ? 'checkmark-circle' : 'shield-checkmark'}
          tone={hasRemoved ? 'success' : 'accent'}
          size={TILE_SIZE}
        />
        <Text
          role="heading"
          variant={hasRemoved ? 'largeTitle' : 'title2'}
          align="center"
          style={styles.title}
        >
          {title}
        </Text>
        {isEverythingStored && (
          <Text color="textSecondary" align="center">
            {t('summary.removed', { count: removedCount })}
          </Text>
        )}
      </View>
      <RemovalWarnings result={result} />
      {isIos && removedAssetCount > 0 && isEverythingStored && (
        <Banner icon="trash-outline" message={t('summary.recentlyDeleted')} />
      )}
      {skippedItems.length > 0 && <SkippedItemsGroup skippedItems={skippedItems} />}
      <FreeSpaceCard />
    </>
  );
}

function FreeSpaceCard(): ReactNode {
  const { t } = useTranslation('storage');
  const { data: breakdown } = useBreakdownQuery();
  if (!breakdown) return null;
  return (
    <Card>
      <View style={styles.figures}>
        <Text variant="subheadStrong">{t('phone')}</Text>
        <Text variant="footnote" color="textTertiary" isTabular>
          {t('free', { size: formatBytes(breakdown.freeBytes) })}
        </Text>
      </View>
      <PhoneStorageBar breakdown={breakdown} />
    </Card>
  );
}

const styles = StyleSheet.create({
  headline: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.xxl,
    paddingBottom: spacing.md,
    paddingHorizontal: gutters.list,
  },
  title: { marginTop: spacing.md },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
});
