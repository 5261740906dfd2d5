import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import type { BackgroundRestriction } from '../../interfaces/background-tasks';
import { useBackgroundRestriction } from '../../state/background';
import { useServices } from '../../state/services-context';
import { useErrorToast } from '../common/use-error-toast';

/** An app can open only its own page in Settings, and these switches are not on it. */
const PHONE_WIDE_RESTRICTIONS: readonly BackgroundRestriction[] = [
  'low_power_mode',
  'battery_saver',
];

export function RestrictionBanner(): ReactNode {
  const { t } = useTranslation('background');
  const { device } = useServices().adapters;
  const showError = useErrorToast();
  const restriction = useBackgroundRestriction();
  if (!restriction) return null;

  const settingsAction = {
    label: t('restrictions.action'),
    onPress: () => device.openSettings().catch(showError),
  };
  return (
    <Banner
      title={t(`restrictions.${restriction}.title`)}
      message={t(`restrictions.${restriction}.message`)}
      action={PHONE_WIDE_RESTRICTIONS.includes(restriction) ? undefined : settingsAction}
    />
  );
}
