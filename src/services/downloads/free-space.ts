import { TransferError } from './transfer-error';
import type { FileSystem } from '../../interfaces/file-system';

export async function requireFreeSpace(
  fileSystem: FileSystem,
  requiredBytes: number,
): Promise<void> {
  const { freeBytes } = await fileSystem.getDiskSpace();
  if (freeBytes < requiredBytes) {
    const message = `requiredBytes ${requiredBytes} exceeds freeBytes ${freeBytes}`;
    throw new TransferError('device_storage_full', message);
  }
}
