import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../components/Banner';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import type { ScanProgress } from '../../services/cleanup/scan-steps';
import { canReadLibrary } from '../../services/media-permission';
import { useCleanupScan } from '../../state/cleanup';
import { useIsOnline } from '../../state/device';
import { useMediaPermission, useScanLibraryMutation, useScanState } from '../../state/library';
import { gutters, spacing } from '../../theme/tokens';
import { usePhotoAccessAction } from '../common/use-photo-access-action';

/** Shows the one thing that most affects the lists, so that small screens keep room for them. */
export function CleanupNotice(): ReactNode {
  const notice = useNotice();
  return notice && <View style={styles.notice}>{notice}</View>;
}

function useNotice(): ReactNode {
  const { t } = useTranslation(['cleanup', 'common', 'phoneStorage']);
  const isOnline = useIsOnline();
  const permission = useMediaPermission();
  const accessAction = usePhotoAccessAction();
  const { status, progress } = useCleanupScan((state) => state);
  const libraryScanState = useScanState();
  const scanLibrary = useScanLibraryMutation();

  if (!isOnline) return <Banner icon="cloud-offline-outline" message={t('scan.offline')} />;
  if (progress) return <ScanProgressBar {...progress} />;
  if (status === 'failed' || libraryScanState === 'failed') {
    const action = { label: t('common:tryAgain'), onPress: () => scanLibrary.mutate() };
    return <Banner tone="danger" message={t('scan.failed')} action={action} />;
  }
  if (canReadLibrary(permission) && !permission?.canReadOriginals) {
    return <Banner message={t('phoneStorage:access.originals')} action={accessAction} />;
  }
  if (permission?.access === 'limited')
    return <Banner message={t('scan.limited')} action={accessAction} />;
  return null;
}

function ScanProgressBar({ step, completedCount, totalCount }: ScanProgress): ReactNode {
  const { t } = useTranslation('cleanup');
  return (
    <>
      <View style={styles.labels}>
        <Text variant="captionMedium" color="textSecondary">
          {t(`scan.${step}`)}
        </Text>
        <Text variant="caption" color="textTertiary" isTabular>
          {t('scan.count', { completedCount, totalCount })}
        </Text>
      </View>
      <ProgressBar size="small" progress={completedCount / totalCount} label={t(`scan.${step}`)} />
    </>
  );
}

const styles = StyleSheet.create({
  notice: { gap: spacing.xs, paddingVertical: spacing.xs, paddingHorizontal: gutters.list },
  labels: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
