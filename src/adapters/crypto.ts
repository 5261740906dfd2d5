import { getRandomValues } from 'expo-crypto';

import type { Crypto } from '../interfaces/crypto';

export function createCrypto(): Crypto {
  // expo-crypto's own `getRandomBytes` can fall back to `Math.random` in development.
  return { getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)) };
}
