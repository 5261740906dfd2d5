import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { formatAge } from '../../lib/format-date';
import type { DeviceSession } from '../../state/account';
import { useServices } from '../../state/services-context';

const PLATFORM_ICONS = { ios: 'logo-apple', android: 'logo-android' } as const;

interface DeviceRowProps {
  device: DeviceSession;
  onSignOut: () => void;
}

export function DeviceRow({ device, onSignOut }: DeviceRowProps): ReactNode {
  const { t } = useTranslation('account');
  const thisDevice = useServices().adapters.device;
  const { name, platform } = device.isCurrent
    ? thisDevice
    : { name: device.deviceName ?? t('devices.unnamed'), platform: device.platform };
  const icon = platform ? PLATFORM_ICONS[platform] : 'phone-portrait-outline';
  const tile = <IconTile icon={icon} tone="neutral" />;

  if (device.isCurrent) {
    return (
      <ListRow
        leading={tile}
        title={name}
        subtitle={t('devices.current')}
        subtitleColor="success"
      />
    );
  }
  return (
    <ListRow
      leading={tile}
      title={name}
      subtitle={t('devices.lastActive', { age: formatAge(device.lastUsedAt) })}
      trailing={
        <Button
          variant="secondary"
          size="small"
          label={t('signOut.label')}
          accessibilityLabel={t('devices.signOutLabel', { name })}
          onPress={onSignOut}
        />
      }
    />
  );
}
