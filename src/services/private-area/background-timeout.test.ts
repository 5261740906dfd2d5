import { BACKGROUND_TIMEOUT_MS, watchBackgroundTimeout } from './background-timeout';
import { FakeDevice } from '../../../test/fakes/fake-device';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function sendToBackground() {
  const device = new FakeDevice('ios');
  const onTimeout = jest.fn();
  watchBackgroundTimeout(device, onTimeout);
  device.setAppState('background');
  return { device, onTimeout };
}

it('times out after 5 minutes in the background', () => {
  const { onTimeout } = sendToBackground();

  jest.advanceTimersByTime(5 * 60_000);

  expect(onTimeout).toHaveBeenCalled();
});

it('does not time out after a return in time', () => {
  const { device, onTimeout } = sendToBackground();

  jest.advanceTimersByTime(BACKGROUND_TIMEOUT_MS - 1);
  device.setAppState('active');
  jest.runAllTimers();

  expect(onTimeout).not.toHaveBeenCalled();
});

it.each([
  ['the app was suspended', BACKGROUND_TIMEOUT_MS],
  ['the clock was set back', -60_000],
])('times out on return if %s', (_, clockChangeMs) => {
  const { device, onTimeout } = sendToBackground();

  jest.setSystemTime(Date.now() + clockChangeMs);
  device.setAppState('active');

  expect(onTimeout).toHaveBeenCalled();
});
