import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { ScrollArea } from '../../components/ScrollArea';
import { GridSkeleton, Skeleton } from '../../components/Skeleton';
import { useMainNavigation } from '../../navigation/use-main-navigation';
import { canReadLibrary } from '../../services/media-permission';
import { useMediaPermission, useScanState } from '../../state/library';
import { gutters, radii, sizes, spacing } from '../../theme/tokens';
import { LoadErrorState } from '../common/LoadErrorState';
import { usePhotoAccessAction } from '../common/use-photo-access-action';
import { useRefreshControl } from '../common/use-refresh-control';

interface EmptyTimelineProps {
  isLoading: boolean;
  error: Error | null;
  onRefresh: () => Promise<unknown>;
}

/** What the Photos tab shows while it has no tiles. */
export function EmptyTimeline({ isLoading, error, onRefresh }: EmptyTimelineProps): ReactNode {
  const { t } = useTranslation('photos');
  const navigation = useMainNavigation();
  const permission = useMediaPermission();
  const scanState = useScanState();
  const accessAction = usePhotoAccessAction();
  const refreshControl = useRefreshControl(onRefresh);

  if (isLoading || scanState === 'pending' || scanState === 'scanning') {
    return (
      <>
        <View style={styles.headerSkeleton}>
          <Skeleton height={sizes.touchTarget} radius={radii.md} />
          <Skeleton width="45%" height={spacing.xl} />
        </View>
        <GridSkeleton rowCount={8} />
      </>
    );
  }

  function renderState() {
    if (error) return <LoadErrorState error={error} onRetry={onRefresh} />;
    if (scanState === 'failed') {
      return <ErrorState message={t('stale.scanFailed')} onRetry={() => void onRefresh()} />;
    }
    if (!canReadLibrary(permission)) {
      return (
        <EmptyState
          icon="images-outline"
          title={t('access.title')}
          message={t('access.message')}
          action={accessAction}
        />
      );
    }
    const action = { label: t('empty.action'), onPress: () => navigation.navigate('Backup') };
    return (
      <EmptyState
        icon="images-outline"
        title={t('empty.title')}
        message={t('empty.message')}
        action={action}
      />
    );
  }

  return <ScrollArea refreshControl={refreshControl}>{renderState()}</ScrollArea>;
}

const styles = StyleSheet.create({
  headerSkeleton: { gap: spacing.lg, paddingHorizontal: gutters.list, paddingBottom: spacing.md },
});
