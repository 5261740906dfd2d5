import type { Page } from '@playwright/test';

import type { TestAccount } from '../../dev/accounts/test-account';
import { createPhonePath, type LaunchOptions } from '../../dev/phone/launch-options';
import type { Phone } from '../../dev/phone/launch-phone';
import type { AppState } from '../../src/interfaces/device';
import type { ConnectionType } from '../../src/interfaces/network-monitor';
import type { FakeAssetOptions } from '../../test/fakes/fake-asset';
import type { MediaAccess } from '../../test/fakes/fake-media-library';

/** Controls the simulated phone. The app's own screens are driven through `page`. */
export class PhoneDriver {
  constructor(readonly page: Page) {}

  async launch(options: LaunchOptions) {
    await this.page.goto(createPhonePath(options));
    await this.waitForLaunch();
  }

  /** Kills the app and starts it again. Files, databases and permissions are kept. */
  async relaunch() {
    await this.evaluate((phone) => phone.flushStorage());
    await this.page.reload();
    await this.waitForLaunch();
  }

  /** Runs `callback` in the page, so it can use only its parameters. */
  async evaluate<Result, Argument = undefined>(
    callback: (phone: Phone, argument: Argument) => Result | Promise<Result>,
    argument?: Argument,
  ): Promise<Result> {
    const phoneHandle = await this.page.evaluateHandle<Phone>('window.phone');
    return phoneHandle.evaluate(callback as (phone: Phone, argument: unknown) => Result, argument);
  }

  /** Bypasses the sign-in screens. A new account lands on onboarding. */
  async signIn(account: TestAccount) {
    await this.evaluate((phone, session) => phone.signIn(session), account.session);
  }

  async skipOnboarding() {
    await this.evaluate(({ services }) =>
      services.session.getAccount()?.onboarding.markCompleted(),
    );
  }

  async setConnectionType(connectionType: ConnectionType) {
    await this.evaluate(
      ({ adapters }, value) => adapters.networkMonitor.setConnectionType(value),
      connectionType,
    );
  }

  async setPluggedIn(isPluggedIn: boolean) {
    await this.evaluate(
      ({ adapters }, value) => adapters.powerMonitor.setPluggedIn(value),
      isPluggedIn,
    );
  }

  async setAppState(appState: AppState) {
    await this.evaluate(({ adapters }, value) => adapters.device.setAppState(value), appState);
  }

  async setFontScale(fontScale: number) {
    await this.evaluate((phone, value) => phone.setFontScale(value), fontScale);
  }

  /** While enabled, the on-screen keyboard opens for a focused text input and intercepts taps. */
  async setKeyboardEnabled(isEnabled: boolean) {
    await this.evaluate((phone, value) => phone.setKeyboardEnabled(value), isEnabled);
  }

  async setPhotoAccess(access: MediaAccess) {
    await this.evaluate(
      ({ adapters }, value) =>
        adapters.device.changeSettings(() => adapters.mediaLibrary.setAccess(value)),
      access,
    );
  }

  /** The default content is not an image. `takePhoto` adds a real one. */
  addAsset(options: FakeAssetOptions = {}) {
    return this.evaluate(({ adapters }, value) => adapters.mediaLibrary.addAsset(value), options);
  }

  takePhoto(options: FakeAssetOptions = {}) {
    return this.evaluate(({ cameraRoll }, value) => cameraRoll.takePhoto(value), options);
  }

  loadCameraRoll() {
    return this.evaluate(({ cameraRoll }) => cameraRoll.addSamples());
  }

  addLargeVideo() {
    return this.evaluate(({ cameraRoll }) => cameraRoll.addLargeVideo());
  }

  /** Returns the matching request lines since the launch, such as `PUT /uploads/42/parts/3`. */
  async listRequests(pattern: RegExp) {
    const requestLines = await this.evaluate(({ adapters }) => adapters.httpClient.requestLines);
    return requestLines.filter((requestLine) => pattern.test(requestLine));
  }

  /** Matching requests stay pending and never reach the server. */
  async stallRequests(pattern: RegExp) {
    await this.evaluate(({ adapters }, value) => {
      adapters.httpClient.interceptRequests(value, () => new Promise(() => undefined));
    }, pattern);
  }

  /** Every request waits `delayMs` before it is sent. */
  async delayRequests(delayMs: number) {
    await this.evaluate(({ adapters }, value) => {
      adapters.httpClient.interceptRequests(/./, async (request, forward) => {
        await new Promise((resolve) => setTimeout(resolve, value));
        return forward(request);
      });
    }, delayMs);
  }

  /** Matching requests get `body` as JSON and never reach the server. */
  async stubResponses(pattern: RegExp, body: object, status = 200) {
    await this.evaluate(
      ({ adapters }, value) => {
        adapters.httpClient.interceptRequests(value.pattern, async () =>
          Response.json(value.body, { status: value.status }),
        );
      },
      { pattern, body, status },
    );
  }

  /** Matching requests get an API error and never reach the server. */
  async failRequests(pattern: RegExp, status = 500, code = 'internal_error') {
    await this.stubResponses(pattern, { code, message: 'Injected error' }, status);
  }

  /** Stops stalling, delaying, stubbing and failing later requests, as a relaunch also does. */
  async restoreRequests() {
    await this.evaluate(({ adapters }) => adapters.httpClient.removeInterceptors());
  }

  private async waitForLaunch() {
    await this.page.waitForFunction(() => Boolean(window.phone));
  }
}
