import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useBackUpItems } from './use-back-up-items';
import { Button } from '../../components/Button';
import { FloatingBar } from '../../components/FloatingBar';
import { Icon } from '../../components/Icon';
import { Spinner } from '../../components/Spinner';
import { Text } from '../../components/Text';
import { formatBytes } from '../../lib/format-bytes';
import { useMainNavigation } from '../../navigation/use-main-navigation';
import type { SelectionSummary } from '../../services/cleanup/selection';
import type { CleanupItem } from '../../state/cleanup';
import { useIsOnline } from '../../state/device';
import { sizes, spacing } from '../../theme/tokens';

interface CleanupBarProps {
  summary: SelectionSummary;
  onFreeUp: () => void;
}

export function CleanupBar({ summary, onFreeUp }: CleanupBarProps): ReactNode {
  const { t } = useTranslation('cleanup');
  const isOnline = useIsOnline();
  const { removableItems, removableBytes, blockedItems } = summary;
  const canRemove = removableItems.length > 0;
  const disabledLabel = t(blockedItems.length > 0 ? 'states.not_backed_up' : 'bar.selectItems');

  return (
    <FloatingBar>
      {blockedItems.length > 0 ? (
        <BackupOffer items={blockedItems} />
      ) : (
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
        onPress={onFreeUp}
      />
    </FloatingBar>
  );
}

function BackupOffer({ items }: { items: readonly CleanupItem[] }): ReactNode {
  const { t } = useTranslation('cleanup');
  const navigation = useMainNavigation();
  const backUpItems = useBackUpItems();
  const unqueuedItems = items.filter(({ backupState }) => backupState !== 'queued');

  if (unqueuedItems.length > 0) {
    return (
      <OfferRow message={t('bar.blocked', { count: unqueuedItems.length })}>
        <Button
          variant="text"
          size="small"
          label={t('bar.backUpNow')}
          onPress={() => void backUpItems(unqueuedItems)}
        />
      </OfferRow>
    );
  }
  return (
    <OfferRow message={t('bar.queued', { count: items.length })}>
      {items.some(({ kind }) => kind === 'download') ? (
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
      <Text variant="footnote" color="textSecondary" style={styles.text}>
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
  text: { flexShrink: 1 },
});
