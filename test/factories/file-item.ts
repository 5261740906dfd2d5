import { randomUUID } from 'node:crypto';

import { getFileType } from '../../dev/in-memory-server/file-types';
import { buildFolderItem, type FileItem } from '../../src/services/files/file-item';

export function createFolderItem(name: string, overrides: Partial<FileItem> = {}): FileItem {
  const folder = buildFolderItem({ id: randomUUID(), name, parentId: null, role: 'owner' });
  return { ...folder, ...overrides };
}

export function createFileItem(name: string, overrides: Partial<FileItem> = {}): FileItem {
  return createFolderItem(name, { kind: 'file', ...getFileType(name), ...overrides });
}
