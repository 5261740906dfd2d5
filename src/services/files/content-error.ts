import type { Schemas } from '../../api/types';

export type ContentFailure =
  | Schemas['ConversionFailure']
  | 'device_storage_full'
  | 'preview_closed'
  | 'preview_needs_connection'
  | 'too_many_entries'
  | 'undecodable_image'
  | 'unplayable_media'
  | 'unsupported_compression'
  | 'unsupported_type';

/** The bytes of a file arrived, but cannot be shown. */
export class ContentError extends Error {
  override readonly name = 'ContentError';

  constructor(
    readonly failure: ContentFailure,
    message: string = failure,
  ) {
    super(message);
  }
}
