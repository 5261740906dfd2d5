import { useStore } from 'zustand';

import type { Phone } from '../../phone/launch-phone';
import { RadioGroup } from '../RadioGroup';
import { Section } from '../Section';

/** Stands in for the app's page in the system settings, and flashes when the app opens that page. */
export function PermissionsSection({ phone }: { phone: Phone }) {
  const { device, mediaLibrary, notifications } = phone.adapters;
  const { access, canReadOriginals, promptResult } = useStore(mediaLibrary.store);
  const { permission } = useStore(notifications.store);
  const { openCount } = useStore(device.settingsStore);

  return (
    <Section key={openCount} title="Permissions" isHighlighted={openCount > 0}>
      <RadioGroup
        label="Photos"
        optionLabels={{
          undetermined: 'Not asked',
          denied: 'None',
          limited: 'Limited',
          full: 'Full',
        }}
        value={access}
        onChange={(value) => device.changeSettings(() => mediaLibrary.setAccess(value))}
      />
      {access === 'undetermined' && (
        <RadioGroup
          label="Answer when the app asks for photos"
          optionLabels={{ denied: 'None', limited: 'Limited', full: 'Full' }}
          value={promptResult}
          onChange={(value) => mediaLibrary.setPromptResult(value)}
        />
      )}
      {device.platform === 'android' && (
        <RadioGroup
          label="Photo locations"
          optionLabels={{ denied: 'Denied', granted: 'Allowed' }}
          value={canReadOriginals ? 'granted' : 'denied'}
          onChange={(value) =>
            device.changeSettings(() => mediaLibrary.setCanReadOriginals(value === 'granted'))
          }
        />
      )}
      <RadioGroup
        label="Notifications"
        optionLabels={{ undetermined: 'Not asked', denied: 'Denied', granted: 'Allowed' }}
        value={permission}
        onChange={(value) => device.changeSettings(() => notifications.setPermission(value))}
      />
    </Section>
  );
}
