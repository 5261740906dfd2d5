type PrivateAreaFailure =
  /** Authentication or a hash comparison failed. */
  | 'damaged'
  | 'unsupported_version'
  | 'weak_parameters'
  /** No reply arrived, so either passphrase may be the current one. */
  | 'change_unconfirmed'
  | 'source_unreadable'
  | 'device_storage_full';

/** Its message never contains a name or other decrypted data. */
export class PrivateAreaError extends Error {
  override readonly name = 'PrivateAreaError';

  constructor(
    readonly reason: PrivateAreaFailure,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}
