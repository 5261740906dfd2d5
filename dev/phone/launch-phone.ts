import { CameraRoll } from './camera-roll';
import { createPreviewAdapters, type PreviewAdapters } from './create-preview-adapters';
import { fontScaleStore, simulateFontScale } from './font-scale';
import { simulateKeyboardAvoidance } from './keyboard-avoidance';
import { keyboardStore, trackFocusedInput } from './keyboard-store';
import type { LaunchOptions } from './launch-options';
import { flushPersistentMaps } from './persistence';
import { addStorageSamples } from './storage-samples';
import { defineBackgroundTask } from '../../src/services/background/define-background-task';
import { createServices, type Services } from '../../src/services/create-services';
import { saveSession, type Session } from '../../src/services/session/session-storage';

export interface Phone {
  adapters: PreviewAdapters;
  services: Services;
  cameraRoll: CameraRoll;
  addStorageSamples(): void;
  setFontScale(fontScale: number): void;
  /** While enabled, the on-screen keyboard opens for a focused text input. */
  setKeyboardEnabled(isEnabled: boolean): void;
  /** Replaces the current session without the sign-in screens. */
  signIn(session: Session): Promise<void>;
  /** Resolves when the files and assets written so far would survive a reload. */
  flushStorage(): Promise<void>;
}

declare global {
  interface Window {
    /** The handle through which the workbench and the end-to-end tests control the phone. */
    phone?: Phone;
  }
}

export async function launchPhone({ platform, apiUrl }: LaunchOptions): Promise<Phone> {
  // phone.css selects the safe-area insets by this attribute.
  document.documentElement.dataset.platform = platform;
  simulateFontScale();
  simulateKeyboardAvoidance();
  trackFocusedInput();
  const adapters = await createPreviewAdapters(platform);
  const services = createServices({ adapters, apiUrl });
  defineBackgroundTask(services);
  window.phone = {
    adapters,
    services,
    cameraRoll: new CameraRoll(adapters),
    addStorageSamples: () => addStorageSamples(adapters.phoneStorage),
    setFontScale: (fontScale) => fontScaleStore.setState({ fontScale }),
    setKeyboardEnabled: (isEnabled) => keyboardStore.setState({ isEnabled }),
    async signIn(session) {
      await services.session.signOut();
      await saveSession(adapters, session);
      await services.session.restoreSession();
    },
    flushStorage: flushPersistentMaps,
  };
  return window.phone;
}
