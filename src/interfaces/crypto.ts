export interface Crypto {
  /** Cryptographically secure. */
  getRandomBytes(byteCount: number): Uint8Array;
}
