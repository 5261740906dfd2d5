/** The app store refused a call or was unreachable. */
export class StoreError extends Error {
  override readonly name = 'StoreError';
}
