import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import type { BackgroundRestriction } from '../../interfaces/background-tasks';
import { useBackgroundRestriction } from '../../state/background';
import { useBackupSettings } from '../../state/backup';
import { useServices } from '../../state/services-context';
import { useErrorToast } from '../common/use-error-toast';

/** These end when the battery is charged or the phone joins Wi-Fi. */
const TEMPORARY_RESTRICTIONS: BackgroundRestriction[] = [
  'low_power_mode',
  'battery_saver',
  'data_saver',
];

export function RestrictionBanner({
  omitsTemporary = false,
}: {
  omitsTemporary?: boolean;
}): ReactNode {
  const { t } = useTranslation('background');
  const { device } = useServices().adapters;
  const showError = useErrorToast();
  const restriction = useBackgroundRestriction();
  const { isEnabled } = useBackupSettings();
  if (!isEnabled || !restriction) return null;
  if (omitsTemporary && TEMPORARY_RESTRICTIONS.includes(restriction)) return null;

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
