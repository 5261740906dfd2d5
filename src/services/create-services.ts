import { SessionManager } from './session/session-manager';
import type { Adapters } from '../interfaces/adapters';

export interface Services {
  adapters: Adapters;
  session: SessionManager;
}

/** The root of the app's services. An entry point calls it once; it performs no I/O. */
export function createServices(options: { adapters: Adapters; apiUrl: string }): Services {
  return { adapters: options.adapters, session: new SessionManager(options) };
}
