import type { FileMutation } from './file-mutation';
import type { ApiErrorCode } from '../../api/errors';
import type { FileItem } from '../files/file-item';

/** The items of one mutation that the server refused for the same reason. */
export interface Refusal {
  type: FileMutation['type'];
  code: ApiErrorCode;
  firstItemName: string;
  itemCount: number;
  /** The requested name of a rename. */
  newName?: string;
}

export function summarizeRefusals(
  mutation: FileMutation,
  refusalCodes: ReadonlyMap<FileItem, ApiErrorCode>,
): Refusal[] {
  const { type } = mutation;
  const newName = mutation.type === 'rename' ? mutation.name : undefined;
  const refusalsByCode = new Map<ApiErrorCode, Refusal>();
  for (const [item, code] of refusalCodes) {
    const refusal = refusalsByCode.get(code);
    if (refusal) refusal.itemCount++;
    else refusalsByCode.set(code, { type, code, firstItemName: item.name, itemCount: 1, newName });
  }
  return [...refusalsByCode.values()];
}
