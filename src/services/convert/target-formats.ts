import type { Schemas } from '../../api/types';
import type { FileItem } from '../files/file-item';

/** The formats that the server can produce from `file`; none if the user may not save beside it. */
export function listTargetFormats(
  file: FileItem,
  targets: Schemas['ConversionTargetsResponse'] | undefined,
): Schemas['TargetFormat'][] {
  if (!file.canEditParent || file.mimeType === null || file.trashedAt !== null) return [];
  return targets?.targetsByMimeType[file.mimeType] ?? [];
}
