import { useCallback } from 'react';

import { useToast } from '../../components/ToastProvider';
import { getErrorMessage } from '../../state/error-messages';

/** Returns an `onError` handler for a mutation that has no field to show its error beside. */
export function useErrorToast(): (error: unknown) => void {
  const showToast = useToast();
  return useCallback(
    (error) => showToast({ message: getErrorMessage(error), tone: 'danger' }),
    [showToast],
  );
}
