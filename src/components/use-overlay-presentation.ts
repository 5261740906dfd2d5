import { useEffect, useId } from 'react';
import { Platform } from 'react-native';

import { useOverlayQueue } from './overlay-queue';

/** Returns the Modal props that present an overlay once its earlier siblings are dismissed. */
export function useOverlayPresentation(isVisible: boolean, onDismissed?: () => void) {
  const overlayId = useId();
  const isFirstInQueue = useOverlayQueue((queue) => queue.overlayIds[0] === overlayId);
  const enqueueOverlay = useOverlayQueue((queue) => queue.enqueueOverlay);
  const removeOverlay = useOverlayQueue((queue) => queue.removeOverlay);

  function handleDismiss() {
    if (isVisible) return;
    removeOverlay(overlayId);
    onDismissed?.();
  }

  useEffect(() => {
    if (isVisible) enqueueOverlay(overlayId);
    else if (!isFirstInQueue) removeOverlay(overlayId);
  }, [isVisible, isFirstInQueue, overlayId, enqueueOverlay, removeOverlay]);

  useEffect(() => () => removeOverlay(overlayId), [overlayId, removeOverlay]);

  // Android removes a Modal immediately and never calls its onDismiss.
  useEffect(() => {
    if (Platform.OS === 'android' && isFirstInQueue) handleDismiss();
  });

  return { visible: isVisible && isFirstInQueue, onDismiss: handleDismiss };
}
