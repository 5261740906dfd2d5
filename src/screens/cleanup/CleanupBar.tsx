import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ScanProgressBar } from './ScanProgressBar';
import { Button } from '../../components/Button';
import { FloatingBar } from '../../components/FloatingBar';
import { Icon } from '../../components/Icon';
import { Spinner } from '../../components/Spinner';
import { Text } from '../../components/Text';
import { formatBytes } from '../../lib/format-bytes';
import { useMainNavigation } from '../../navigation/use-main-navigation';
import type { SelectionSummary } from '../../services/cleanup/selection';
import { useCleanupScan, useQueuedDownloadIds } from '../../state/cleanup';
import { useIsOnline } from '../../state/device';
import { sizes, spacing } from '../../theme/tokens';

interface CleanupBarProps {
  summary: SelectionSummary;
  isLoading: boolean;
  isBackingUp: boolean;
  onFreeUp: () => void;
  onBackUp: () => void;
}

export function CleanupBar({ isLoading, onFreeUp, ...offerProps }: CleanupBarProps): ReactNode {
  const { t } = useTranslation('cleanup');
  const isOnline = useIsOnline();
  const isScanning = useCleanupScan((state) => state.progress !== null);
  const { selectedCount, removableCount, removableBytes } = offerProps.summary;
  const canRemove = removableCount > 0;
  const needsBackup = selectedCount > removableCount;
  const disabledLabel = t(needsBackup ? 'bar.notBackedUp' : 'bar.selectItems');

  return (
    <FloatingBar>
      <ScanProgressBar />
      {needsBackup && <BackupOffer {...offerProps} />}
      {!needsBackup && !isScanning && (
        <View style={styles.promise}>
          <Icon name="shield-checkmark" size="sm" color="success" />
          <Text variant="caption" color="textSecondary" style={styles.text}>
            {t('bar.promise')}
          </Text>
        </View>
      )}
      <Button
        label={canRemove ? t('bar.freeUp', { size: formatBytes(removableBytes) }) : disabledLabel}
        disabled={!canRemove || !isOnline}
        isLoading={isLoading}
        onPress={onFreeUp}
      />
    </FloatingBar>
  );
}

function BackupOffer({
  summary,
  isBackingUp,
  onBackUp,
}: Pick<CleanupBarProps, 'summary' | 'isBackingUp' | 'onBackUp'>): ReactNode {
  const { t } = useTranslation('cleanup');
  const navigation = useMainNavigation();
  const isUploadingDownloads = useQueuedDownloadIds().length > 0;
  const { selectedCount, removableCount, queuedCount } = summary;
  const unqueuedCount = selectedCount - removableCount - queuedCount;

  if (unqueuedCount > 0) {
    return (
      <OfferRow message={t('bar.blocked', { count: unqueuedCount })}>
        <Button
          variant="text"
          size="small"
          label={t('bar.backUpNow')}
          isLoading={isBackingUp}
          onPress={onBackUp}
        />
      </OfferRow>
    );
  }
  return (
    <OfferRow message={t('bar.queued', { count: queuedCount })}>
      {isUploadingDownloads ? (
        <Spinner />
      ) : (
        <Button
          variant="text"
          size="small"
          label={t('bar.showBackup')}
          onPress={() => navigation.navigate('Backup')}
        />
      )}
    </OfferRow>
  );
}

function OfferRow({ message, children }: { message: string; children: ReactNode }): ReactNode {
  return (
    <View style={styles.offer}>
      <Text variant="footnote" color="textSecondary" style={[styles.text, styles.offerText]}>
        {message}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  promise: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  offer: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    // The touch target extends into the bar's padding.
    marginVertical: -spacing.sm,
  },
  offerText: { paddingVertical: spacing.sm },
  text: { flexShrink: 1 },
});
