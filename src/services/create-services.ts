import { type Appearance, createAppearance } from './account/appearance';
import { SessionManager } from './session/session-manager';
import type { Adapters } from '../interfaces/adapters';

export interface Services {
  adapters: Adapters;
  appearance: Appearance;
  session: SessionManager;
}

/** The root of the app's services. An entry point calls it once; it performs no I/O. */
export function createServices(options: { adapters: Adapters; apiUrl: string }): Services {
  const { adapters } = options;
  return { adapters, appearance: createAppearance(adapters), session: new SessionManager(options) };
}
