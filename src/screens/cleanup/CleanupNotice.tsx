import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../components/Banner';
import { canReadLibrary } from '../../services/media-permission';
import { useCleanupScan } from '../../state/cleanup';
import { useIsOnline } from '../../state/device';
import { useMediaPermission, useScanLibraryMutation, useScanState } from '../../state/library';
import { gutters, spacing } from '../../theme/tokens';
import { RetryBanner } from '../common/RetryBanner';
import { usePhotoAccessAction } from '../common/use-photo-access-action';

/** Shows the one thing that most affects the lists, so that small screens keep room for them. */
export function CleanupNotice(): ReactNode {
  const notice = useNotice();
  return notice && <View style={styles.notice}>{notice}</View>;
}

function useNotice(): ReactNode {
  const { t } = useTranslation(['cleanup', 'phoneStorage']);
  const isOnline = useIsOnline();
  const permission = useMediaPermission();
  const accessAction = usePhotoAccessAction();
  const status = useCleanupScan((state) => state.status);
  const libraryScanState = useScanState();
  const scanLibrary = useScanLibraryMutation();

  if (!isOnline) return <Banner icon="cloud-offline-outline" message={t('scan.offline')} />;
  if (status === 'failed' || libraryScanState === 'failed') {
    return <RetryBanner message={t('scan.failed')} onRetry={scanLibrary.mutate} />;
  }
  if (canReadLibrary(permission) && !permission?.canReadOriginals) {
    return <Banner message={t('phoneStorage:access.originals')} action={accessAction} />;
  }
  if (permission?.access === 'limited') {
    return <Banner message={t('scan.limited')} action={accessAction} />;
  }
  return null;
}

const styles = StyleSheet.create({
  notice: { paddingVertical: spacing.xs, paddingHorizontal: gutters.list },
});
