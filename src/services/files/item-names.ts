import { MAX_NAME_BYTES } from '../../api/limits';

const CONTROL_CHARACTER = /[\u0000-\u001f\u007f-\u009f]/;

type NameError = 'slash' | 'control_character' | 'reserved' | 'too_long' | 'conflict';

/** Applies the server's rules to a trimmed name, so that an error shows at once, also offline. */
export function validateItemName(name: string, siblingNames: readonly string[]): NameError | null {
  if (name.includes('/')) return 'slash';
  if (CONTROL_CHARACTER.test(name)) return 'control_character';
  if (name === '.' || name === '..') return 'reserved';
  if (new TextEncoder().encode(name).length > MAX_NAME_BYTES) return 'too_long';
  return siblingNames.map(buildNameKey).includes(buildNameKey(name)) ? 'conflict' : null;
}

function buildNameKey(name: string): string {
  return name.normalize('NFD').toLowerCase();
}
