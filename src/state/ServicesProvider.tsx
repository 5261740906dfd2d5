import { focusManager, onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';

import { createQueryClient } from './query-client';
import { ServicesContext } from './services-context';
import type { ConnectionType } from '../interfaces/network-monitor';
import { i18n } from '../locales/i18n';
import type { Services } from '../services/create-services';

interface ServicesProviderProps {
  services: Services;
  children: ReactNode;
}

export function ServicesProvider({ services, children }: ServicesProviderProps): ReactNode {
  const { device, networkMonitor } = services.adapters;
  const [signedOutQueryClient] = useState(createQueryClient);

  useEffect(() => {
    void services.session.restoreSession();
    return services.session.startTokenRevocation();
  }, [services]);

  useEffect(() => {
    void networkMonitor.getConnectionType().then(updateOnlineState);
    return networkMonitor.addChangeListener(updateOnlineState);
  }, [networkMonitor]);

  useEffect(
    () => device.addAppStateListener((appState) => focusManager.setFocused(appState === 'active')),
    [device],
  );

  return (
    <ServicesContext value={services}>
      <I18nextProvider i18n={i18n}>
        <QueryClientProvider client={signedOutQueryClient}>{children}</QueryClientProvider>
      </I18nextProvider>
    </ServicesContext>
  );
}

function updateOnlineState(connectionType: ConnectionType): void {
  onlineManager.setOnline(connectionType !== 'offline');
}
