import { onlineManager } from '@tanstack/react-query';

import { ApiError, NetworkError } from '../api/errors';
import { i18n } from '../locales/i18n';
import { TransferError } from '../services/downloads/transfer-error';
import { ContentError } from '../services/files/content-error';
import { StoreError } from '../services/plan/store-error';
import { PrivateAreaError } from '../services/private-area/private-area-error';

/** Maps any error to the text that users see. An API code without wording fails the type check. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof ApiError) {
    // A newer server can send a code that this build does not have.
    return i18n.t([`errors:api.${error.code}`, 'errors:api.unknown']);
  }
  if (error instanceof NetworkError) {
    return i18n.t(onlineManager.isOnline() ? 'errors:unreachable' : 'errors:offline');
  }
  if (error instanceof TransferError) return i18n.t(`downloads:errors.${error.reason}`);
  if (error instanceof StoreError) return i18n.t('plan:storeError');
  if (error instanceof PrivateAreaError) return i18n.t(`privateArea:errors.${error.reason}`);
  if (error instanceof ContentError) return i18n.t(`viewer:failures.${error.failure}.title`);
  return i18n.t('errors:unexpected');
}
