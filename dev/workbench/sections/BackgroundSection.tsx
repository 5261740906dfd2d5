import { useStore } from 'zustand';

import type { Phone } from '../../phone/launch-phone';
import { ActionButton } from '../ActionButton';
import { RadioGroup } from '../RadioGroup';
import { Section } from '../Section';

const RESTRICTIONS_BY_PLATFORM = {
  ios: 'refresh_disabled',
  android: 'battery_restricted',
} as const;

export function BackgroundSection({ phone }: { phone: Phone }) {
  const { backgroundTasks, device, notifications } = phone.adapters;
  const { restrictions } = useStore(backgroundTasks.store);
  useStore(notifications.store);

  function runBackgroundTask() {
    device.setAppState('background');
    return backgroundTasks.runTask();
  }

  return (
    <Section
      title="Background"
      note="In the background, backup waits for the task. Its notifications appear here."
    >
      <RadioGroup
        label="System"
        optionLabels={{ allowed: 'Allowed', restricted: 'Restricted' }}
        value={restrictions.length > 0 ? 'restricted' : 'allowed'}
        onChange={(value) =>
          device.changeSettings(() =>
            backgroundTasks.setRestrictions(
              value === 'restricted' ? [RESTRICTIONS_BY_PLATFORM[device.platform]] : [],
            ),
          )
        }
      />
      <ActionButton label="Run background task" onClick={runBackgroundTask} />
      {notifications.listDeliveredNotifications().map(({ id, title }) => (
        <ActionButton
          key={id}
          label={`Tap “${title}”`}
          onClick={() => {
            device.setAppState('active');
            notifications.tapNotification(id);
          }}
        />
      ))}
    </Section>
  );
}
