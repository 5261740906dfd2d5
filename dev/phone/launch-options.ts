import type { Device } from '../../src/interfaces/device';

export interface LaunchOptions {
  platform: Device['platform'];
  apiUrl: string;
}

/** Returns the path of the page that shows only the app. */
export function createPhonePath({ platform, apiUrl }: LaunchOptions): string {
  // Expo's development server answers a `platform` parameter with a native manifest.
  return `/?${new URLSearchParams({ os: platform, apiUrl })}`;
}

export function parseLaunchOptions(queryString: string): LaunchOptions | null {
  const { os, apiUrl } = Object.fromEntries(new URLSearchParams(queryString));
  return apiUrl && (os === 'ios' || os === 'android') ? { platform: os, apiUrl } : null;
}
