import type { StorageSource } from '../../interfaces/phone-storage';
import { useServices } from '../../state/services-context';

/** Returns the key, under `access` in the translations, of the permission that each source needs. */
export function useAccessNames(): Record<StorageSource, 'apps' | 'audio' | 'folder' | 'allFiles'> {
  const { platform } = useServices().adapters.device;
  return { apps: 'apps', audio: 'audio', downloads: platform === 'ios' ? 'folder' : 'allFiles' };
}
