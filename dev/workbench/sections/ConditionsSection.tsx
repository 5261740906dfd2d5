import { useStore } from 'zustand';

import type { Phone } from '../../phone/launch-phone';
import { RadioGroup } from '../RadioGroup';
import { Section } from '../Section';

export function ConditionsSection({ phone }: { phone: Phone }) {
  const { device, networkMonitor, powerMonitor } = phone.adapters;
  const { connectionType } = useStore(networkMonitor.store);
  const { isPluggedIn } = useStore(powerMonitor.store);
  const { appState } = useStore(device.store);

  return (
    <Section title="Conditions">
      <RadioGroup
        label="Network"
        optionLabels={{
          wifi: 'Wi-Fi',
          cellular: 'Mobile',
          metered_wifi: 'Hotspot',
          offline: 'Offline',
        }}
        value={connectionType}
        onChange={(value) => networkMonitor.setConnectionType(value)}
      />
      <RadioGroup
        label="Power"
        optionLabels={{ charging: 'Charging', battery: 'On battery' }}
        value={isPluggedIn ? 'charging' : 'battery'}
        onChange={(value) => powerMonitor.setPluggedIn(value === 'charging')}
      />
      <RadioGroup
        label="App state"
        optionLabels={{ active: 'Foreground', inactive: 'Switcher', background: 'Background' }}
        value={appState}
        onChange={(value) => device.setAppState(value)}
      />
    </Section>
  );
}
