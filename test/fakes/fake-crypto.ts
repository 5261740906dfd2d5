import { argon2id, createSHA256 } from 'hash-wasm';

import type {
  AesGcmParameters,
  Argon2Request,
  Crypto,
  Sha256Hasher,
} from '../../src/interfaces/crypto';

/** The real algorithms, from Web Crypto and WebAssembly, which both Node and browsers provide. */
export class FakeCrypto implements Crypto {
  getRandomBytes(byteCount: number): Uint8Array {
    return crypto.getRandomValues(new Uint8Array(byteCount));
  }

  deriveArgon2id(request: Argon2Request): Promise<Uint8Array> {
    return argon2id({
      password: request.password,
      salt: request.salt,
      memorySize: request.memoryKib,
      iterations: request.passes,
      parallelism: request.parallelism,
      hashLength: request.byteCount,
      outputType: 'binary',
    });
  }

  createSha256Hasher(): Promise<Sha256Hasher> {
    return createSHA256();
  }

  encryptAesGcm(plaintext: Uint8Array, parameters: AesGcmParameters): Promise<Uint8Array> {
    return runAesGcm('encrypt', plaintext, parameters);
  }

  decryptAesGcm(ciphertext: Uint8Array, parameters: AesGcmParameters): Promise<Uint8Array | null> {
    return runAesGcm('decrypt', ciphertext, parameters).catch(() => null);
  }
}

async function runAesGcm(
  operation: 'encrypt' | 'decrypt',
  input: Uint8Array,
  { key, nonce, associatedData }: AesGcmParameters,
): Promise<Uint8Array> {
  const algorithm = {
    name: 'AES-GCM',
    iv: new Uint8Array(nonce),
    additionalData: new Uint8Array(associatedData),
  };
  const cryptoKey = await crypto.subtle.importKey('raw', new Uint8Array(key), 'AES-GCM', false, [
    operation,
  ]);
  return new Uint8Array(
    await crypto.subtle[operation](algorithm, cryptoKey, new Uint8Array(input)),
  );
}
