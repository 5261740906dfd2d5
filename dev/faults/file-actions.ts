import { randomUUID } from 'node:crypto';

import type { SeededRandom } from './seeded-random';
import type { SimulatedPhone } from './simulated-phone';
import { unwrapResponse } from '../../src/api/client';
import { hasErrorCode } from '../../src/api/errors';
import type { PickedFile } from '../../src/interfaces/file-picker';
import { buildFolderItem, type FileItem } from '../../src/services/files/file-item';
import { PART_SIZE_BYTES } from '../../src/services/uploads/parts';

export const ACCOUNT_EMAILS = ['ada', 'ben', 'cleo', 'dev'].map((name) => `${name}@example.com`);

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
  const folder = random.drawItem(await listItems(phone, null, 'folder'));
  const email = random.drawItem(ACCOUNT_EMAILS.filter((other) => other !== phone.email));
  if (!folder || !email) return;
  try {
    await phone.account.api.POST('/shares', { body: { itemId: folder.id, email, role: 'editor' } });
  } catch (error) {
    if (!hasErrorCode(error, 'already_shared')) throw error;
  }
}

export async function uploadDocument(phone: SimulatedPhone, random: SeededRandom): Promise<void> {
  const { parentId, ownerEmail } = await drawDestination(phone, random);
  const files = await pickNewFile(phone, random, { namePrefix: 'document', ownerEmail });
  await phone.account.uploadQueue.enqueueFiles(files, parentId);
}

export async function editDocument(phone: SimulatedPhone, random: SeededRandom): Promise<void> {
  const { parentId, ownerEmail } = await drawDestination(phone, random);
  const document = random.drawItem(await listItems(phone, parentId, 'document'));
  if (!document) return;
  const [source] = await pickNewFile(phone, random, { namePrefix: 'revision', ownerEmail });
  if (source) await phone.account.uploadQueue.enqueueReplacement(document, source);
}

export async function renameDocument(phone: SimulatedPhone, random: SeededRandom): Promise<void> {
  const { parentId } = await drawDestination(phone, random);
  const document = random.drawItem(await listItems(phone, parentId, 'document'));
  if (!document) return;
  const name = phone.generateName('document');
  await phone.account.mutationQueue.enqueue({ type: 'rename', name, items: [document] });
}

/** Drafts are the only files that are deleted, so no other action meets a missing file. */
export async function uploadDraft(phone: SimulatedPhone, random: SeededRandom): Promise<void> {
  const files = await pickNewFile(phone, random, { namePrefix: 'draft', ownerEmail: phone.email });
  await phone.account.uploadQueue.enqueueFiles(files, null);
}

export async function purgeDraft(phone: SimulatedPhone, random: SeededRandom): Promise<void> {
  const { api, mutationQueue } = phone.account;
  const draft = random.drawItem(await listItems(phone, null, `draft-${phone.name}`));
  if (!draft?.sha256) return;
  phone.ledger.entriesByHash.delete(draft.sha256);
  await mutationQueue.enqueue({ type: 'trash', items: [draft] });
  await mutationQueue.flush();
  await api.POST('/trash/purge', { body: { ids: [draft.id] } });
}

/** Returns the account's root, or a folder that another account shares with it. */
async function drawDestination(phone: SimulatedPhone, random: SeededRandom): Promise<Destination> {
  const root = { parentId: null, ownerEmail: phone.email };
  if (random.drawInteger(0, 1) === 0) return root;
  const { items } = await unwrapResponse(phone.account.api.GET('/shared/with-me'));
  const share = random.drawItem(items.flatMap(({ shares }) => shares));
  return share ? { parentId: share.itemId, ownerEmail: share.ownerEmail } : root;
}

async function listItems(
  phone: SimulatedPhone,
  parent: string | null,
  namePrefix: string,
): Promise<FileItem[]> {
  const params = { query: { parent: parent ?? undefined } };
  const { items } = await unwrapResponse(phone.account.api.GET('/files', { params }));
  return items.filter(({ name }) => name.startsWith(namePrefix));
}

async function pickNewFile(
  phone: SimulatedPhone,
  random: SeededRandom,
  { namePrefix, ownerEmail }: { namePrefix: string; ownerEmail: string },
): Promise<PickedFile[]> {
  const { filePicker, fileSystem } = phone.adapters;
  const name = phone.generateName(namePrefix);
  const isMultipart = random.drawInteger(1, 10) === 1;
  const sizeBytes = random.drawInteger(100, 400_000) + (isMultipart ? PART_SIZE_BYTES : 0);
  const files = filePicker.selectFiles([{ name, sizeBytes }]);
  for (const { uri } of files) {
    const content = fileSystem.getContent(uri);
    await phone.ledger.addEntry(content, { claim: 'uploaded manually', name, ownerEmail });
  }
  return files;
}
