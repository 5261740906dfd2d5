import { createContext, useCallback, useContext, useEffect, useState, type ReactNode } from 'react';

import { CurrentToastContext, ToastOutlet, type Toast } from './ToastOutlet';
import { useAnnouncement } from './use-announcement';
import { playHaptic } from '../theme/haptics';

const DURATION_MS = 2500;
const EXTENDED_DURATION_MS = 6000;

/** `tone` defaults to `success`. */
type ShowToast = (options: Pick<Toast, 'message'> & Partial<Toast>) => void;

const ShowToastContext = createContext<ShowToast | null>(null);

/** Shows one toast at a time; a new toast replaces the current one. */
export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const [toast, setToast] = useState<Toast | null>(null);
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return undefined;
    const isExtended = toast.action !== undefined || toast.tone === 'danger';
    const timer = setTimeout(() => setToast(null), isExtended ? EXTENDED_DURATION_MS : DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  const showToast = useCallback<ShowToast>(({ message, tone = 'success', action }) => {
    function runAction() {
      setToast(null);
      action?.onPress();
    }

    if (tone === 'success') playHaptic('success');
    if (tone === 'danger') playHaptic('error');
    setToast({ message, tone, action: action && { label: action.label, onPress: runAction } });
  }, []);

  return (
    <ShowToastContext value={showToast}>
      <CurrentToastContext value={toast}>
        {children}
        <ToastOutlet />
      </CurrentToastContext>
    </ShowToastContext>
  );
}

export function useToast(): ShowToast {
  const showToast = useContext(ShowToastContext);
  if (!showToast) throw new Error('useToast must be called inside a ToastProvider');
  return showToast;
}
