import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CacheGroup } from './CacheGroup';
import { PinRow } from './PinRow';
import { useOpenOfflineItem } from './use-open-offline-item';
import { Banner } from '../../components/Banner';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { useBottomInset } from '../../components/use-bottom-inset';
import { formatBytes } from '../../lib/format-bytes';
import { useBackLink } from '../../navigation/use-back-link';
import { isPinDeferred } from '../../services/downloads/offline-state';
import { useDownloadTotalsQuery, useOfflineState } from '../../state/downloads';
import { useAccount } from '../../state/services-context';
import { gutters, spacing } from '../../theme/tokens';
import { BANNER_STYLE } from '../common/banner-style';
import { useErrorToast } from '../common/use-error-toast';
import { useRefreshControl } from '../common/use-refresh-control';
import { useGoToFilesAction } from '../files/use-go-to-files-action';

export function DownloadsScreen(): ReactNode {
  const { t } = useTranslation('downloads');
  const backLink = useBackLink();
  const { offlineFiles } = useAccount();
  const pins = useOfflineState((state) => state.pins);
  const hasDeferredPins = useOfflineState((state) =>
    state.pins.some(({ item }) => isPinDeferred(state, item.id)),
  );
  const { cacheBytes = 0, offlineBytes = 0 } = useDownloadTotalsQuery().data ?? {};
  const openItem = useOpenOfflineItem(pins.map(({ item }) => item));
  const goToFilesAction = useGoToFilesAction();
  const showError = useErrorToast();
  const syncPins = () => offlineFiles.runSync().catch(showError);
  const refreshControl = useRefreshControl(syncPins);
  const paddingBottom = useBottomInset();
  const subtitle =
    pins.length > 0 ? t('pinsLabel', { size: formatBytes(offlineBytes) }) : undefined;

  return (
    <Screen
      background="pageBackground"
      header={<Header back={backLink} title={t('title')} subtitle={subtitle} />}
    >
      {hasDeferredPins && (
        <View style={BANNER_STYLE}>
          <Banner
            icon="wifi-outline"
            message={t('wifiOnly.message')}
            action={{ label: t('wifiOnly.action'), onPress: () => void syncPins() }}
          />
        </View>
      )}
      <FlashList
        data={pins}
        keyExtractor={({ item }) => item.id}
        renderItem={({ item: pin }) => <PinRow pin={pin} onPress={() => openItem(pin.item)} />}
        ListFooterComponent={
          cacheBytes > 0 ? (
            <View style={styles.group}>
              <CacheGroup cacheBytes={cacheBytes} />
            </View>
          ) : null
        }
        ListEmptyComponent={
          <EmptyState
            icon="arrow-down-circle-outline"
            title={t('empty.title')}
            message={t('empty.message')}
            action={goToFilesAction}
          />
        }
        refreshControl={refreshControl}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ flexGrow: 1, paddingBottom }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  group: { paddingHorizontal: gutters.group, paddingTop: spacing.xl },
});
