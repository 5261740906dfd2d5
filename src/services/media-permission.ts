import type { MediaPermission } from '../interfaces/media-library';

export function canReadLibrary(permission: MediaPermission | null): boolean {
  return permission?.access === 'full' || permission?.access === 'limited';
}

export function canHashAssets(permission: MediaPermission | null): boolean {
  return canReadLibrary(permission) && permission?.canReadOriginals === true;
}
