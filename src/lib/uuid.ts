import { v4 } from 'uuid';

const UUID_BYTE_COUNT = 16;

/** Hermes has no global `crypto`, so the random bytes come from the `Crypto` adapter. */
export function generateUuid(crypto: { getRandomBytes(byteCount: number): Uint8Array }): string {
  return v4({ random: crypto.getRandomBytes(UUID_BYTE_COUNT) });
}
