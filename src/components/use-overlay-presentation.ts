import { useEffect, useEffectEvent, useId } from 'react';
import { Platform, type ModalProps } from 'react-native';

import { useOverlayState } from './overlay-store';

/** Returns the Modal props that present an overlay once no sibling overlay is on screen. */
export function useOverlayPresentation(
  isVisible: boolean,
  { onShown, onDismissed }: { onShown?: () => void; onDismissed?: () => void },
): Pick<ModalProps, 'visible' | 'onShow' | 'onDismiss'> {
  const overlayId = useId();
  const { presentedId, acquirePresentation, releasePresentation } = useOverlayState();
  const isPresented = presentedId === overlayId;

  function handleDismiss() {
    releasePresentation(overlayId);
    if (!isVisible) onDismissed?.();
  }

  // Android removes a Modal immediately and never calls its onDismiss.
  const handleAndroidDismiss = useEffectEvent(handleDismiss);
  useEffect(() => {
    if (Platform.OS === 'android' && isPresented && !isVisible) handleAndroidDismiss();
  }, [isPresented, isVisible]);

  useEffect(() => () => releasePresentation(overlayId), [overlayId, releasePresentation]);

  return {
    visible: isVisible && (isPresented || presentedId === null),
    onShow() {
      acquirePresentation(overlayId);
      onShown?.();
    },
    onDismiss: handleDismiss,
  };
}
