import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsRow } from '../../components/SettingsRow';
import { useNotificationPermissionQuery } from '../../state/background';
import { useServices } from '../../state/services-context';
import { useErrorToast } from '../common/use-error-toast';

/** Shown only while notifications are off. */
export function NotificationsRow(): ReactNode {
  const { t } = useTranslation('background');
  const { device, notifications } = useServices().adapters;
  const showError = useErrorToast();
  const { data: permission = 'granted', refetch } = useNotificationPermissionQuery();
  if (permission === 'granted') return null;

  async function enableNotifications() {
    await (permission === 'denied' ? device.openSettings() : notifications.requestPermission());
    await refetch();
  }

  return (
    <SettingsRow
      icon="notifications-outline"
      label={t('notificationsOff.label')}
      description={t('notificationsOff.description')}
      onPress={() => enableNotifications().catch(showError)}
    />
  );
}
