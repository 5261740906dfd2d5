import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { useIsOnline } from '../../state/device';
import { useMediaPermission, useScanState } from '../../state/library';
import { RetryBanner } from '../common/RetryBanner';
import { usePhotoAccessAction } from '../common/use-photo-access-action';

interface TimelineBannerProps {
  hasSyncFailed: boolean;
  onRetry: () => void;
}

/** Gives the first reason why the timeline may be incomplete. */
export function TimelineBanner({ hasSyncFailed, onRetry }: TimelineBannerProps): ReactNode {
  const { t } = useTranslation('photos');
  const isOnline = useIsOnline();
  const scanState = useScanState();
  const access = useMediaPermission()?.access ?? 'full';
  const accessAction = usePhotoAccessAction();

  if (!isOnline) return <Banner icon="cloud-offline-outline" message={t('stale.offline')} />;
  if (hasSyncFailed) return <RetryBanner message={t('stale.syncFailed')} onRetry={onRetry} />;
  if (scanState === 'failed') {
    return <RetryBanner message={t('stale.scanFailed')} onRetry={onRetry} />;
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
