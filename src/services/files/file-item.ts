import type { Schemas } from '../../api/types';

export type FileItem = Schemas['FileItemResponse'];

/** Builds the item that the server will return once it has created this folder. */
export function buildFolderItem(
  fields: Pick<FileItem, 'id' | 'name' | 'parentId' | 'role'>,
): FileItem {
  const now = new Date().toISOString();
  return {
    ...fields,
    kind: 'folder',
    category: 'folder',
    mimeType: null,
    sizeBytes: 0,
    sha256: null,
    version: 1,
    isCorrupt: false,
    thumbnailState: 'unavailable',
    capturedAt: null,
    captureOffsetMinutes: null,
    width: null,
    height: null,
    durationMs: null,
    createdAt: now,
    updatedAt: now,
    trashedAt: null,
    canEditParent: true,
    isShared: false,
  };
}
