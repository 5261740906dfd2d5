import { ActionButton } from '../ActionButton';
import { RadioGroup } from '../RadioGroup';
import { Section } from '../Section';
import { relaunchApp, replacePhone, useWorkbenchStore } from '../workbench-store';

export function DeviceSection() {
  const { platform, screenSize, colorScheme } = useWorkbenchStore();

  return (
    <Section
      title="Phone"
      note="Changing the platform erases the phone. The cloud keeps its files."
    >
      <RadioGroup
        label="Platform"
        optionLabels={{ ios: 'iOS', android: 'Android' }}
        value={platform}
        onChange={replacePhone}
      />
      <RadioGroup
        label="Screen"
        optionLabels={{ regular: 'Regular', small: 'Small' }}
        value={screenSize}
        onChange={(value) => useWorkbenchStore.setState({ screenSize: value })}
      />
      <RadioGroup
        label="Appearance"
        optionLabels={{ light: 'Light', dark: 'Dark' }}
        value={colorScheme}
        onChange={(value) => useWorkbenchStore.setState({ colorScheme: value })}
      />
      <ActionButton label="Kill and relaunch" onClick={relaunchApp} />
      <ActionButton label="Erase phone" onClick={() => replacePhone(platform)} />
    </Section>
  );
}
