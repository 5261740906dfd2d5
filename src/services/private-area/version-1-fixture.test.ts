import { decryptEnvelope } from './envelope';
import { decryptFile } from './file-cipher';
import { derivePassphraseKeys } from './passphrase-keys';
import { createByteSource } from '../../../test/fakes/byte-source';
import { FakeCrypto } from '../../../test/fakes/fake-crypto';
import { FakeFileSystem } from '../../../test/fakes/fake-file-system';
// Users have files in this format. If a test here fails, fix the code and never the fixture.
import fixture from '../../../test/fixtures/locked-file-v1.json';

const { passphrase, lock, item, expected } = fixture;
const crypto = new FakeCrypto();
const decodeText = (bytes) => new TextDecoder().decode(bytes);
let key;

function deriveKeys(text) {
  return derivePassphraseKeys(crypto, text, {
    salt: lock.salt,
    kdfParams: { ...lock.kdfParams, algorithm: 'argon2id' },
  });
}

beforeAll(async () => {
  const { wrappingKey } = await deriveKeys(passphrase);
  const masterKey = await decryptEnvelope(crypto, lock.wrappedMasterKey, {
    key: wrappingKey,
    purpose: 'master-key',
    id: lock.id,
  });
  key = await decryptEnvelope(crypto, item.wrappedKey, {
    key: masterKey,
    purpose: 'item-key',
    id: item.id,
  });
});

it('decrypts the content', async () => {
  const fileSystem = new FakeFileSystem();
  const request = {
    key,
    sourceUri: 'file:///input',
    destinationUri: 'file:///output',
    signal: new AbortController().signal,
  };
  fileSystem.writeFile(request.sourceUri, createByteSource(Buffer.from(item.content, 'base64')));

  await decryptFile({ crypto, fileSystem }, request);

  expect(await fileSystem.readText(request.destinationUri)).toBe(expected.content);
});

it('decrypts the metadata', async () => {
  const json = await decryptEnvelope(crypto, item.encryptedMetadata, {
    key,
    purpose: 'metadata',
    id: item.id,
  });

  expect(JSON.parse(decodeText(json))).toEqual(expected.metadata);
});

it('decrypts the thumbnail', async () => {
  const thumbnail = await decryptEnvelope(crypto, item.encryptedThumbnail, {
    key,
    purpose: 'thumbnail',
    id: item.id,
  });

  expect(decodeText(thumbnail)).toBe(expected.thumbnail);
});

it('derives the same proof from a decomposed passphrase', async () => {
  expect((await deriveKeys(passphrase.normalize('NFD'))).proof).toBe(lock.proof);
});

it('rejects an envelope under the id of another item', async () => {
  const decryption = decryptEnvelope(crypto, item.encryptedMetadata, {
    key,
    purpose: 'metadata',
    id: lock.id,
  });

  await expect(decryption).rejects.toMatchObject({ reason: 'damaged' });
});

it('rejects a thumbnail that is presented as metadata', async () => {
  const decryption = decryptEnvelope(crypto, item.encryptedThumbnail, {
    key,
    purpose: 'metadata',
    id: item.id,
  });

  await expect(decryption).rejects.toMatchObject({ reason: 'damaged' });
});
