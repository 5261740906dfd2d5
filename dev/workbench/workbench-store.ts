import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { Device } from '../../src/interfaces/device';
import type { Phone } from '../phone/launch-phone';
import { erasePhoneStorage } from '../phone/persistence';
import { pollUntil } from '../poll-until';

interface WorkbenchState {
  platform: Device['platform'];
  screenSize: 'regular' | 'small';
  colorScheme: 'light' | 'dark';
  fontScale: '1' | '1.3' | '1.8';
  keyboard: 'onScreen' | 'hardware';
  hasCameraRoll: boolean;
  isErasing: boolean;
  /** The key of the phone's iframe. */
  launchCount: number;
  /** Null while the phone's page loads. */
  phone: Phone | null;
}

export const useWorkbenchStore = create(
  persist(
    (): WorkbenchState => ({
      platform: 'ios',
      screenSize: 'regular',
      colorScheme: 'light',
      fontScale: '1',
      keyboard: 'hardware',
      hasCameraRoll: false,
      isErasing: false,
      launchCount: 0,
      phone: null,
    }),
    {
      name: 'workbench',
      partialize: ({ platform, screenSize, colorScheme, fontScale, keyboard, hasCameraRoll }) => ({
        platform,
        screenSize,
        colorScheme,
        fontScale,
        keyboard,
        hasCameraRoll,
      }),
    },
  ),
);

export async function connectPhone(iframe: HTMLIFrameElement): Promise<void> {
  const phone = await pollUntil('the phone to launch', async () => iframe.contentWindow?.phone);
  if (!useWorkbenchStore.getState().hasCameraRoll) {
    await phone.cameraRoll.addSamples();
    await phone.cameraRoll.addLargeVideo();
    await phone.flushStorage();
  }
  useWorkbenchStore.setState({ phone, hasCameraRoll: true });
}

export function relaunchApp(): void {
  useWorkbenchStore.setState(({ launchCount }) => ({ launchCount: launchCount + 1, phone: null }));
}

export async function replacePhone(platform: Device['platform']): Promise<Phone> {
  useWorkbenchStore.setState({ isErasing: true, phone: null });
  await erasePhoneStorage();
  useWorkbenchStore.setState({ platform, hasCameraRoll: false, isErasing: false });
  return pollUntil('the new phone', async () => useWorkbenchStore.getState().phone);
}
