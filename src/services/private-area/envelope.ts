import { fromByteArray, toByteArray } from 'base64-js';

import { PrivateAreaError } from './private-area-error';
import type { Crypto } from '../../interfaces/crypto';

export const FORMAT_VERSION = 1;
export const KEY_BYTES = 32;
export const NONCE_BYTES = 12;

export interface EnvelopeContext {
  key: Uint8Array;
  /** Authenticated with `id`, so the server cannot exchange one envelope for another. */
  purpose: 'master-key' | 'item-key' | 'metadata' | 'thumbnail';
  /** The id of the lock or of the item. */
  id: string;
}

/** Encrypts a small value to base64. docs/security.md specifies the layout. */
export async function encryptEnvelope(
  crypto: Crypto,
  plaintext: Uint8Array,
  context: EnvelopeContext,
): Promise<string> {
  const nonce = crypto.getRandomBytes(NONCE_BYTES);
  const ciphertext = await crypto.encryptAesGcm(plaintext, buildParameters(context, nonce));
  const envelope = new Uint8Array(1 + NONCE_BYTES + ciphertext.length);
  envelope.set([FORMAT_VERSION, ...nonce]);
  envelope.set(ciphertext, 1 + NONCE_BYTES);
  return fromByteArray(envelope);
}

export async function decryptEnvelope(
  crypto: Crypto,
  base64Envelope: string,
  context: EnvelopeContext,
): Promise<Uint8Array> {
  if (base64Envelope.length % 4 !== 0) throw createDamageError(context);
  const envelope = toByteArray(base64Envelope);
  if (envelope.length <= NONCE_BYTES) throw createDamageError(context);
  requireKnownVersion(envelope[0]);

  const nonce = envelope.subarray(1, 1 + NONCE_BYTES);
  const ciphertext = envelope.subarray(1 + NONCE_BYTES);
  const plaintext = await crypto.decryptAesGcm(ciphertext, buildParameters(context, nonce));
  if (!plaintext) throw createDamageError(context);
  return plaintext;
}

export function requireKnownVersion(version: number | undefined): void {
  if (version !== FORMAT_VERSION) {
    throw new PrivateAreaError('unsupported_version', `Format version ${version} is not supported`);
  }
}

function buildParameters({ key, purpose, id }: EnvelopeContext, nonce: Uint8Array) {
  const associatedData = new TextEncoder().encode(`tuckaway/${FORMAT_VERSION}/${purpose}/${id}`);
  return { key, nonce, associatedData };
}

function createDamageError({ purpose, id }: EnvelopeContext): PrivateAreaError {
  return new PrivateAreaError('damaged', `The ${purpose} envelope of ${id} failed authentication`);
}
