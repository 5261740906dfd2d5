import { ActionButton } from '../ActionButton';
import { RadioGroup } from '../RadioGroup';
import { Section } from '../Section';
import { relaunchApp, replacePhone, useWorkbenchStore } from '../workbench-store';

export function DeviceSection() {
  const { platform, screenSize, colorScheme, fontScale, keyboard } = useWorkbenchStore();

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
      <RadioGroup
        label="Text size"
        optionLabels={{ '1': '100%', '1.3': '130%', '1.8': '180%' }}
        value={fontScale}
        onChange={(value) => useWorkbenchStore.setState({ fontScale: value })}
      />
      <RadioGroup
        label="Keyboard"
        optionLabels={{ hardware: 'Hardware', onScreen: 'On screen' }}
        value={keyboard}
        onChange={(value) => useWorkbenchStore.setState({ keyboard: value })}
      />
      <ActionButton label="Kill and relaunch" onClick={relaunchApp} />
      <ActionButton label="Erase phone" onClick={() => replacePhone(platform)} />
    </Section>
  );
}
