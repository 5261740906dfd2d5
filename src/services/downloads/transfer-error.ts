/** A download failure that the phone detects, as opposed to one that the server reports. */
export class TransferError extends Error {
  override readonly name = 'TransferError';

  constructor(
    readonly reason: 'hash_mismatch' | 'device_storage_full',
    message: string,
  ) {
    super(message);
  }
}
