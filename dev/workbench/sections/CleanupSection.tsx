import { useStore } from 'zustand';

import type { Phone } from '../../phone/launch-phone';
import { ActionButton } from '../ActionButton';
import { RadioGroup } from '../RadioGroup';
import { Section } from '../Section';

export function CleanupSection({ phone }: { phone: Phone }) {
  const { phoneDeleter } = phone.adapters;
  const { dialogResult } = useStore(phoneDeleter.store);

  return (
    <Section title="Cleanup">
      <ActionButton label="Add downloads, audio and apps" onClick={phone.addStorageSamples} />
      <RadioGroup
        label="Answer when the system asks to delete"
        optionLabels={{ confirmed: 'Allow', declined: 'Decline', partial_failure: 'Half fail' }}
        value={dialogResult}
        onChange={(value) => phoneDeleter.setDialogResult(value)}
      />
    </Section>
  );
}
