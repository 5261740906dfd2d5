import { derivePassphraseKeys, isPassphraseLongEnough } from './passphrase-keys';
import { FakeCrypto } from '../../../test/fakes/fake-crypto';

it.each([
  ['1234567', false],
  ['12345678', true],
  ['🔑🔑🔑🔑', false],
  ['e\u0301'.repeat(4), false],
])('isPassphraseLongEnough(%j) is %s', (passphrase, expected) => {
  expect(isPassphraseLongEnough(passphrase)).toBe(expected);
});

it.each([
  { memoryKib: 1_024, passes: 3 },
  { memoryKib: 65_536, passes: 1 },
])('refuses the weakened parameters %j', async (cost) => {
  const derivation = derivePassphraseKeys(new FakeCrypto(), 'a passphrase', {
    salt: 'AAAAAAAAAAAAAAAAAAAAAA==',
    kdfParams: { ...cost, algorithm: 'argon2id', parallelism: 1 },
  });

  await expect(derivation).rejects.toMatchObject({ reason: 'weak_parameters' });
});
