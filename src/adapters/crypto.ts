import { getRandomValues } from 'expo-crypto';
import {
  argon2,
  Buffer,
  createCipheriv,
  createDecipheriv,
  createHash,
} from 'react-native-quick-crypto';

import {
  type AesGcmParameters,
  type Argon2Request,
  type Crypto,
  GCM_TAG_BYTES,
} from '../interfaces/crypto';

export function createCrypto(): Crypto {
  return {
    // expo-crypto's own `getRandomBytes` can fall back to `Math.random` in development.
    getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
    deriveArgon2id,
    createSha256Hasher: async () => createHash('sha256'),
    encryptAesGcm,
    decryptAesGcm,
  };
}

function deriveArgon2id(request: Argon2Request): Promise<Uint8Array> {
  const parameters = {
    message: request.password,
    nonce: request.salt,
    memory: request.memoryKib,
    passes: request.passes,
    parallelism: request.parallelism,
    tagLength: request.byteCount,
  };
  return new Promise((resolve, reject) => {
    argon2('argon2id', parameters, (error, output) => (error ? reject(error) : resolve(output)));
  });
}

async function encryptAesGcm(
  plaintext: Uint8Array,
  { key, nonce, associatedData }: AesGcmParameters,
): Promise<Uint8Array> {
  const cipher = createCipheriv('aes-256-gcm', key, nonce);
  cipher.setAAD(Buffer.from(associatedData));
  const output = new Uint8Array(plaintext.length + GCM_TAG_BYTES);
  // GCM is a stream mode, so `update` returns every byte and `final` only computes the tag.
  output.set(cipher.update(plaintext));
  cipher.final();
  output.set(cipher.getAuthTag(), plaintext.length);
  return output;
}

async function decryptAesGcm(
  ciphertext: Uint8Array,
  { key, nonce, associatedData }: AesGcmParameters,
): Promise<Uint8Array | null> {
  if (ciphertext.length < GCM_TAG_BYTES) return null;
  const decipher = createDecipheriv('aes-256-gcm', key, nonce);
  decipher.setAAD(Buffer.from(associatedData));
  decipher.setAuthTag(Buffer.from(ciphertext.subarray(-GCM_TAG_BYTES)));
  const plaintext = decipher.update(ciphertext.subarray(0, -GCM_TAG_BYTES));
  try {
    decipher.final();
  } catch {
    // The library reports a tag mismatch as an untyped error.
    return null;
  }
  return plaintext;
}
