import { createCrypto } from './crypto';
import { FakeCrypto } from '../../test/fakes/fake-crypto';

// The library implements Node's cipher API.
jest.mock('react-native-quick-crypto', () => ({ ...jest.requireActual('node:crypto'), Buffer }));
jest.mock('expo-crypto', () => ({}));

const webCrypto = new FakeCrypto();
const parameters = {
  key: webCrypto.getRandomBytes(32),
  nonce: webCrypto.getRandomBytes(12),
  associatedData: webCrypto.getRandomBytes(16),
};

it.each([0, 100])('encrypts %i bytes as Web Crypto does', async (byteCount) => {
  const plaintext = webCrypto.getRandomBytes(byteCount);

  const ciphertext = await createCrypto().encryptAesGcm(plaintext, parameters);

  expect(ciphertext).toEqual(await webCrypto.encryptAesGcm(plaintext, parameters));
});

it.each([0, 100])('decrypts %i bytes from Web Crypto', async (byteCount) => {
  const plaintext = webCrypto.getRandomBytes(byteCount);
  const ciphertext = await webCrypto.encryptAesGcm(plaintext, parameters);

  const result = await createCrypto().decryptAesGcm(ciphertext, parameters);

  expect([...result]).toEqual([...plaintext]);
});

it.each([15, 100])('returns null for %i unauthentic bytes', async (byteCount) => {
  expect(await createCrypto().decryptAesGcm(new Uint8Array(byteCount), parameters)).toBeNull();
});
