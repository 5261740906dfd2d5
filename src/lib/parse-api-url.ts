const API_URL_PATTERN = /^https?:\/\/[^\s/?#]+[^\s?#]*$/i;

/** Validates the value of EXPO_PUBLIC_API_URL and returns it without a trailing slash. */
export function parseApiUrl(value: string | undefined, options: { isRelease: boolean }): string {
  const trimmedValue = value?.trim() ?? '';
  if (!API_URL_PATTERN.test(trimmedValue)) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be the server's URL, such as https://api.example.com; got "${trimmedValue}"`,
    );
  }
  const url = new URL(trimmedValue);
  if (options.isRelease && url.protocol !== 'https:') {
    throw new Error(`EXPO_PUBLIC_API_URL must use https in a release build; got "${trimmedValue}"`);
  }
  return url.href.replace(/\/+$/, '');
}
