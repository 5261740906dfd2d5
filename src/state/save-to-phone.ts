import { useStore } from 'zustand';

import { useAccount } from './services-context';
import { getSavePhase, type SaveStatus } from '../services/save-to-phone/save-status';

export function useSaveStatus(): SaveStatus {
  return useStore(useAccount().saveQueue.store);
}

export function useIsSaveIdle(): boolean {
  return useStore(useAccount().saveQueue.store, (status) => getSavePhase(status) === 'idle');
}
