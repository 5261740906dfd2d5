export interface Argon2Request {
  password: Uint8Array;
  salt: Uint8Array;
  memoryKib: number;
  passes: number;
  parallelism: number;
  byteCount: number;
}

export interface AesGcmParameters {
  /** 32 bytes. */
  key: Uint8Array;
  /** 12 bytes. It must never repeat under one key. */
  nonce: Uint8Array;
  associatedData: Uint8Array;
}

export interface Sha256Hasher {
  update(bytes: Uint8Array): unknown;
  digest(encoding: 'hex'): string;
}

export const GCM_TAG_BYTES = 16;

export interface Crypto {
  /** Cryptographically secure. */
  getRandomBytes(byteCount: number): Uint8Array;
  /** Argon2id version 1.3, off the JavaScript thread. */
  deriveArgon2id(request: Argon2Request): Promise<Uint8Array>;
  /** For data that is not in a file. `FileSystem.hashFile` runs off the JavaScript thread. */
  createSha256Hasher(): Promise<Sha256Hasher>;
  /** Returns the ciphertext followed by its tag. */
  encryptAesGcm(plaintext: Uint8Array, parameters: AesGcmParameters): Promise<Uint8Array>;
  /** Returns null if the tag does not match. */
  decryptAesGcm(ciphertext: Uint8Array, parameters: AesGcmParameters): Promise<Uint8Array | null>;
}
