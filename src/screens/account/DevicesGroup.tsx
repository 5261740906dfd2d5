import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DeviceRow } from './DeviceRow';
import { GroupPlaceholder } from './GroupPlaceholder';
import { Dialog } from '../../components/Dialog';
import { SettingsGroup } from '../../components/SettingsGroup';
import { useToast } from '../../components/ToastProvider';
import { type DeviceSession, useDevicesQuery, useSignOutDeviceMutation } from '../../state/account';
import { useErrorToast } from '../common/use-error-toast';
import { useOverlayTarget } from '../common/use-overlay-target';

export function DevicesGroup(): ReactNode {
  const { t } = useTranslation('account');
  const devicesQuery = useDevicesQuery();
  const signOut = useSignOutDeviceMutation();
  const { target: selectedDevice, ...dialog } = useOverlayTarget<DeviceSession>();
  const showToast = useToast();
  const showError = useErrorToast();
  const name = selectedDevice?.deviceName ?? t('devices.unnamed');

  function signOutDevice(device: DeviceSession) {
    signOut.mutate(device.id, {
      onSuccess: () => showToast({ message: t('devices.signedOut', { name }) }),
      onError: showError,
      onSettled: dialog.close,
    });
  }

  const devices = devicesQuery.data;
  if (!devices) return <GroupPlaceholder label={t('devices.title')} query={devicesQuery} />;
  return (
    <>
      <SettingsGroup
        label={t('devices.title')}
        note={devices.length > 1 ? t('devices.note') : undefined}
      >
        {devices.map((device) => (
          <DeviceRow key={device.id} device={device} onSignOut={() => dialog.open(device)} />
        ))}
      </SettingsGroup>
      {selectedDevice && (
        <Dialog
          isVisible={dialog.isVisible}
          onClose={dialog.close}
          title={t('devices.confirmTitle', { name })}
          message={t('devices.confirmMessage')}
          confirm={{
            label: t('signOut.label'),
            isDestructive: true,
            isLoading: signOut.isPending,
            onPress: () => signOutDevice(selectedDevice),
          }}
        />
      )}
    </>
  );
}
