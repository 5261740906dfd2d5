import { fromByteArray, toByteArray } from 'base64-js';

import { encryptEnvelope, KEY_BYTES } from './envelope';
import { PrivateAreaError } from './private-area-error';
import type { Schemas } from '../../api/types';
import type { Crypto } from '../../interfaces/crypto';

export const MIN_PASSPHRASE_LENGTH = 8;
const SALT_BYTES = 16;
const KDF_PARAMS: Schemas['KdfParams'] = {
  algorithm: 'argon2id',
  memoryKib: 65_536,
  passes: 3,
  parallelism: 1,
};

type KdfInputs = Pick<Schemas['LockResponse'], 'salt' | 'kdfParams'>;
type Credentials = Omit<Schemas['CreateLockRequest'], 'id'>;

interface PassphraseKeys {
  /** Wraps the master key, and never leaves the phone. */
  wrappingKey: Uint8Array;
  /** Base64. Proves the passphrase to the server, and reveals nothing about `wrappingKey`. */
  proof: string;
}

/** Counts code points, so an emoji or a decomposed accent is one character. */
export function isPassphraseLongEnough(passphrase: string): boolean {
  return [...passphrase.normalize('NFC')].length >= MIN_PASSPHRASE_LENGTH;
}

export async function derivePassphraseKeys(
  crypto: Crypto,
  passphrase: string,
  { salt, kdfParams }: KdfInputs,
): Promise<PassphraseKeys> {
  const { memoryKib, passes, parallelism } = kdfParams;
  // The parameters come from the server, which could lower them to get a proof that is cheap to crack.
  if (memoryKib < KDF_PARAMS.memoryKib || passes < KDF_PARAMS.passes) {
    throw new PrivateAreaError(
      'weak_parameters',
      `memoryKib=${memoryKib} or passes=${passes} is below the minimum`,
    );
  }
  const output = await crypto.deriveArgon2id({
    password: new TextEncoder().encode(passphrase.normalize('NFC')),
    salt: toByteArray(salt),
    memoryKib,
    passes,
    parallelism,
    byteCount: 2 * KEY_BYTES,
  });
  return {
    wrappingKey: output.subarray(0, KEY_BYTES),
    proof: fromByteArray(output.subarray(KEY_BYTES)),
  };
}

/** Wraps `masterKey` for `passphrase` under a new salt. */
export async function createCredentials(
  crypto: Crypto,
  passphrase: string,
  { lockId, masterKey }: { lockId: string; masterKey: Uint8Array },
): Promise<Credentials> {
  const inputs = { salt: fromByteArray(crypto.getRandomBytes(SALT_BYTES)), kdfParams: KDF_PARAMS };
  const { wrappingKey, proof } = await derivePassphraseKeys(crypto, passphrase, inputs);
  const wrappedMasterKey = await encryptEnvelope(crypto, masterKey, {
    key: wrappingKey,
    purpose: 'master-key',
    id: lockId,
  });
  return { ...inputs, proof, wrappedMasterKey };
}
