import { ApiError, NetworkError } from './errors';

/** For work that is repeated later. Resolves to false if the server failed or was unreachable. */
export async function ignoreServerFailure(operation: () => Promise<unknown>): Promise<boolean> {
  try {
    await operation();
    return true;
  } catch (error) {
    if (error instanceof NetworkError || error instanceof ApiError) return false;
    throw error;
  }
}
