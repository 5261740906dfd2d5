import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { useIsOnline } from '../../state/device';
import { useMediaPermission, useScanState } from '../../state/library';
import { usePhotoAccessAction } from '../common/use-photo-access-action';

interface TimelineBannerProps {
  hasSyncFailed: boolean;
  onRetry: () => void;
}

/** Gives the first reason why the timeline may be incomplete. */
export function TimelineBanner({ hasSyncFailed, onRetry }: TimelineBannerProps): ReactNode {
  const { t } = useTranslation(['photos', 'common']);
  const isOnline = useIsOnline();
  const scanState = useScanState();
  const access = useMediaPermission()?.access ?? 'full';
  const accessAction = usePhotoAccessAction();
  const retryAction = { label: t('common:tryAgain'), onPress: onRetry };

  if (!isOnline) return <Banner icon="cloud-offline-outline" message={t('stale.offline')} />;
  if (hasSyncFailed) {
    return (
      <Banner icon="cloud-offline-outline" message={t('stale.syncFailed')} action={retryAction} />
    );
  }
  if (scanState === 'failed') {
    return <Banner message={t('stale.scanFailed')} action={retryAction} />;
  }
  if (access === 'full') return null;
  const message = t(access === 'limited' ? 'access.limited' : 'access.denied');
  return (
    <Banner
      icon="images-outline"
      message={message}
      action={{ ...accessAction, label: t('access.action') }}
    />
  );
}
