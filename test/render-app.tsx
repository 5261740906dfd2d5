import { focusManager, onlineManager, timeoutManager } from '@tanstack/react-query';
import { fireEventAsync, renderAsync, screen } from '@testing-library/react-native';

import type { TestPhone } from './test-phone';
import { App } from '../src/App';

// react-query's five-minute garbage collection timers would keep jest from exiting.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  clearInterval: (timer) => clearInterval(timer),
});

// The services update their stores at any time, as on a phone, so no update can be expected in act().
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

// Both are singletons, so a test would otherwise start in the state that the previous one left.
beforeEach(() => {
  focusManager.setFocused(true);
  onlineManager.setOnline(true);
});

/** Renders the whole app on `phone`. Arrange its adapters and server first. */
export async function renderApp(phone: TestPhone) {
  await renderAsync(<App services={phone.services} />);
}

/** Closes the app and starts it again. */
export async function relaunchApp(phone: TestPhone) {
  await screen.unmountAsync();
  await phone.restartServices();
  await renderApp(phone);
}

/** Waits for the control to be present and enabled, then presses it. */
export async function pressControl(name: string | RegExp, role = 'button') {
  await fireEventAsync.press(await screen.findByRole(role, { name, disabled: false }));
}

export async function fillField(label: string, text: string) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}
