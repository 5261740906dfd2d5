import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { Banner } from '../../components/Banner';
import { formatAge } from '../../lib/format-date';
import { useIsOnline } from '../../state/device';

interface StaleDataBannerProps {
  query: { data: unknown; dataUpdatedAt: number; isRefetchError: boolean; refetch: () => unknown };
  style?: StyleProp<ViewStyle>;
}

/** Gives the age of cached data while the phone is offline or after a refetch has failed. */
export function StaleDataBanner({ query, style }: StaleDataBannerProps): ReactNode {
  const { t } = useTranslation(['errors', 'common']);
  const isOnline = useIsOnline();
  if (query.data === undefined || (isOnline && !query.isRefetchError)) return null;

  const retryAction = { label: t('common:tryAgain'), onPress: () => query.refetch() };
  return (
    <View style={style}>
      <Banner
        icon="cloud-offline-outline"
        title={isOnline ? t('staleData.refreshFailed') : t('staleData.offline')}
        message={t('staleData.updated', { age: formatAge(query.dataUpdatedAt) })}
        action={isOnline ? retryAction : undefined}
      />
    </View>
  );
}
