import type { FileItem } from '../files/file-item';

type Operation =
  | { type: 'create_folder' | 'trash' | 'restore' }
  | { type: 'rename'; name: string }
  | { type: 'move'; parentId: string | null };

/** One action of the user. `items` are snapshots, from which listings show it while it is pending. */
export type FileMutation = Operation & { items: readonly FileItem[] };

export type QueuedMutation = FileMutation & { id: string; queuedAt: string };

export function includesItem({ items }: FileMutation, itemId: string | null): boolean {
  return items.some(({ id }) => id === itemId);
}

export function isCreationPending(
  pending: readonly FileMutation[],
  itemId: string | null,
): boolean {
  return pending.some(
    (mutation) => mutation.type === 'create_folder' && includesItem(mutation, itemId),
  );
}
