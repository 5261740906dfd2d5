import type { PickedFile } from '../../../src/interfaces/file-picker';
import type { FileItem } from '../../../src/services/files/file-item';
import { PART_SIZE_BYTES } from '../../../src/services/uploads/parts';
import type { FakePickedFile } from '../../../test/fakes/fake-file-picker';
import { listFolder } from '../cloud-contents';
import type { SeededRandom } from '../seeded-random';
import type { SimulatedPhone } from '../simulated-phone';

export async function listItemsByPrefix(
  phone: SimulatedPhone,
  namePrefix: string,
  parentId: string | null = null,
): Promise<FileItem[]> {
  const items = await listFolder(phone.account.api, parentId);
  return items.filter(({ name }) => name.startsWith(namePrefix));
}

/** One size in ten needs a multipart upload. */
export function drawSizeBytes(random: SeededRandom): number {
  const isMultipart = random.drawInteger(1, 10) === 1;
  return random.drawInteger(100, 400_000) + (isMultipart ? PART_SIZE_BYTES : 0);
}

/** Also records that the cloud of `ownerEmail` must end up with the file. */
export async function pickFile(
  phone: SimulatedPhone,
  file: FakePickedFile,
  ownerEmail = phone.email,
): Promise<PickedFile> {
  const { filePicker, fileSystem } = phone.adapters;
  const [pickedFile] = filePicker.selectFiles([file]) as [PickedFile];
  const entry = { claim: 'uploaded manually', name: file.name, ownerEmail } as const;
  await phone.ledger.addEntry(fileSystem.getContent(pickedFile.uri), entry);
  return pickedFile;
}
