import type { Crypto } from '../../src/interfaces/crypto';

/** Backed by Web Crypto, which both Node and browsers provide. */
export class FakeCrypto implements Crypto {
  getRandomBytes(byteCount: number): Uint8Array {
    return crypto.getRandomValues(new Uint8Array(byteCount));
  }
}
