import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { useBackgroundRestriction } from '../../state/background';
import { useServices } from '../../state/services-context';
import { useErrorToast } from '../common/use-error-toast';

export function RestrictionBanner(): ReactNode {
  const { t } = useTranslation('background');
  const { device } = useServices().adapters;
  const showError = useErrorToast();
  const restriction = useBackgroundRestriction();
  if (!restriction) return null;

  // On iOS an app can open only its own page, so the Low Power Mode message gives the path.
  const openSettings = () =>
    restriction === 'battery_saver' ? device.openBatterySaverSettings() : device.openSettings();
  return (
    <Banner
      title={t(`restrictions.${restriction}.title`)}
      message={t(`restrictions.${restriction}.message`)}
      action={{
        label: t('restrictions.action'),
        onPress: () => void openSettings().catch(showError),
      }}
    />
  );
}
