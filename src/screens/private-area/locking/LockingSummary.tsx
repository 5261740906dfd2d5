import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { NoteRow } from './NoteRow';
import { Button } from '../../../components/Button';
import { GroupedScreen } from '../../../components/GroupedScreen';
import { SettingsGroup } from '../../../components/SettingsGroup';
import type { CleanupResult } from '../../../services/cleanup/cleanup-result';
import type { LockingResult } from '../../../services/private-area/finish-locking';
import { getErrorMessage } from '../../../state/error-messages';
import { useServices } from '../../../state/services-context';
import { spacing } from '../../../theme/tokens';
import { hasRemovalWarnings, RemovalWarnings } from '../../cleanup/RemovalWarnings';
import { Headline } from '../Headline';

const MAX_ROW_COUNT = 20;

interface LockingSummaryProps {
  result: LockingResult;
  phoneItemCount: number;
  /** Undefined if the user kept the phone's copies. */
  cleanupResult: CleanupResult | undefined;
  onDone: () => void;
  onOpenArea: () => void;
}

export function LockingSummary({
  result,
  phoneItemCount,
  cleanupResult,
  onDone,
  onOpenArea,
}: LockingSummaryProps): ReactNode {
  const { t } = useTranslation(['privateArea', 'common']);
  const { device } = useServices().adapters;
  const { lockedCount } = result;
  const removedPhoneItemCount = cleanupResult?.removedCount ?? 0;
  const keptPhoneItemCount = cleanupResult?.skippedItems.length ?? phoneItemCount;
  const canEmptyRecentlyDeleted =
    device.platform === 'ios' && cleanupResult !== undefined && !hasRemovalWarnings(cleanupResult);
  const remainingFiles = [
    ...result.failures.map(({ name, error }) => ({ title: name, note: getErrorMessage(error) })),
    ...result.unpurgedNames.map((name) => ({ title: name, note: t('locking.result.unpurged') })),
  ];
  const isComplete = remainingFiles.length === 0;
  const isEmptyFolder = isComplete && lockedCount === 0;

  const footer = (
    <>
      <Button label={t('common:done')} onPress={onDone} />
      <Button label={t('locking.result.open')} variant="text" onPress={onOpenArea} />
    </>
  );

  return (
    <GroupedScreen footer={footer}>
      <View style={styles.container}>
        <Headline
          icon={isComplete ? 'shield-checkmark' : 'alert-circle'}
          tone={isComplete ? 'success' : 'accent'}
          title={
            isEmptyFolder
              ? t('locking.result.folderTitle')
              : t('locking.result.title', { count: lockedCount })
          }
          message={t('locking.result.message')}
        />
        {cleanupResult && <RemovalWarnings result={cleanupResult} />}
        {!isComplete && (
          <SettingsGroup label={t('locking.result.stillInFiles', { count: remainingFiles.length })}>
            {remainingFiles.slice(0, MAX_ROW_COUNT).map((text, index) => (
              <NoteRow key={index} icon="lock-open-outline" tone="danger" {...text} />
            ))}
          </SettingsGroup>
        )}
        {removedPhoneItemCount + keptPhoneItemCount > 0 && (
          <SettingsGroup>
            {removedPhoneItemCount > 0 && (
              <NoteRow
                icon="checkmark"
                tone="success"
                title={t('locking.result.removed', { count: removedPhoneItemCount })}
                note={canEmptyRecentlyDeleted ? t('locking.result.recentlyDeleted') : undefined}
              />
            )}
            {keptPhoneItemCount > 0 && (
              <NoteRow
                icon="phone-portrait-outline"
                title={t('locking.result.stillOnPhone', { count: keptPhoneItemCount })}
                note={t('locking.result.keptOnPhone')}
              />
            )}
          </SettingsGroup>
        )}
      </View>
    </GroupedScreen>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg, paddingTop: spacing.lg },
});
