import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { parseLaunchOptions } from './phone/launch-options';
import { launchPhone } from './phone/launch-phone';
import { OnScreenKeyboard } from './phone/OnScreenKeyboard';
import { SystemBars } from './phone/SystemBars';
import { Workbench } from './workbench/Workbench';
import { App } from '../src/App';

const launchOptions = parseLaunchOptions(location.search);

// The workbench loads this page again in an iframe, where the window has the size of a phone.
if (launchOptions) {
  void launchPhone(launchOptions).then(({ services }) =>
    registerRootComponent(() => (
      <>
        <App services={services} />
        <OnScreenKeyboard />
        <SystemBars />
      </>
    )),
  );
} else {
  registerRootComponent(Workbench);
}
