import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useServices } from './services-context';
import type { Credentials, SessionState } from '../services/session/session-manager';

export function useSessionState(): SessionState {
  return useStore(useServices().session.store);
}

export function useRequestCodeMutation(): UseMutationResult<void, Error, string> {
  const { session } = useServices();
  return useMutation({ mutationFn: (email) => session.requestCode(email) });
}

export function useSignInMutation(): UseMutationResult<void, Error, Credentials> {
  const { session } = useServices();
  return useMutation({ mutationFn: (credentials) => session.signIn(credentials) });
}

export function useSignOutMutation(): UseMutationResult<void, Error, void> {
  const { session } = useServices();
  return useMutation({ mutationFn: () => session.signOut() });
}
