import { randomUUID } from 'node:crypto';

import { drawSizeBytes, listItemsByPrefix, pickFile } from './files';
import { unwrapResponse } from '../../../src/api/client';
import { hasErrorCode } from '../../../src/api/errors';
import { buildFolderItem } from '../../../src/services/files/file-item';
import type { SeededRandom } from '../seeded-random';
import { ACCOUNT_EMAILS, type SimulatedPhone } from '../simulated-phone';

interface Destination {
  parentId: string | null;
  ownerEmail: string;
}

export async function createFolder(phone: SimulatedPhone): Promise<void> {
  const name = phone.generateName('folder');
  const folder = buildFolderItem({ id: randomUUID(), name, parentId: null, role: 'owner' });
  await phone.account.mutationQueue.enqueue({ type: 'create_folder', items: [folder] });
}

export async function shareFolder(phone: SimulatedPhone, random: SeededRandom): Promise<void> {
  const folder = random.drawItem(await listItemsByPrefix(phone, 'folder'));
  const email = random.drawItem(ACCOUNT_EMAILS.filter((other) => other !== phone.email));
  try {
    await phone.account.api.POST('/shares', { body: { itemId: folder.id, email, role: 'editor' } });
  } catch (error) {
    if (!hasErrorCode(error, 'already_shared')) throw error;
  }
}

export async function uploadDocument(phone: SimulatedPhone, random: SeededRandom): Promise<void> {
  const { parentId, ownerEmail } = await drawDestination(phone, random);
  const name = phone.generateName('document');
  const file = await pickFile(phone, { name, sizeBytes: drawSizeBytes(random) }, ownerEmail);
  await phone.account.uploadQueue.enqueueFiles([file], parentId);
}

export async function editDocument(phone: SimulatedPhone, random: SeededRandom): Promise<void> {
  const { parentId, ownerEmail } = await drawDestination(phone, random);
  const document = random.drawItem(await listItemsByPrefix(phone, 'document', parentId));
  const name = phone.generateName('revision');
  const file = await pickFile(phone, { name, sizeBytes: drawSizeBytes(random) }, ownerEmail);
  await phone.account.uploadQueue.enqueueReplacement(document, file);
}

export async function renameDocument(phone: SimulatedPhone, random: SeededRandom): Promise<void> {
  const { parentId } = await drawDestination(phone, random);
  const document = random.drawItem(await listItemsByPrefix(phone, 'document', parentId));
  const name = phone.generateName('document');
  await phone.account.mutationQueue.enqueue({ type: 'rename', name, items: [document] });
}

/** Returns the account's root, or a folder that another account shares with it. */
async function drawDestination(phone: SimulatedPhone, random: SeededRandom): Promise<Destination> {
  const root = { parentId: null, ownerEmail: phone.email };
  if (random.drawInteger(0, 1) === 0) return root;
  const { items } = await unwrapResponse(phone.account.api.GET('/shared/with-me'));
  if (items.length === 0) return root;
  const { itemId, ownerEmail } = random.drawItem(items.flatMap(({ shares }) => shares));
  return { parentId: itemId, ownerEmail };
}
