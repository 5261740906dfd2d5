import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';

interface RetryBannerProps extends Omit<ComponentProps<typeof Banner>, 'action'> {
  onRetry: () => unknown;
}

/** The failure of one part of a screen whose other parts still work. */
export function RetryBanner({ onRetry, ...bannerProps }: RetryBannerProps): ReactNode {
  const { t } = useTranslation('common');
  return (
    <Banner
      icon="alert-circle-outline"
      {...bannerProps}
      action={{ label: t('tryAgain'), onPress: onRetry }}
    />
  );
}
