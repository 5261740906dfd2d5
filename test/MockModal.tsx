import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { Platform, View, type ModalProps } from 'react-native';

interface MockModalProps extends ModalProps {
  onShow?: () => void;
}

/** React Native's own jest mock of Modal never calls onShow or onDismiss; this one does. */
export function MockModal({
  visible = true,
  onShow,
  onDismiss,
  ...props
}: MockModalProps): ReactNode {
  const wasVisible = useRef(false);
  const reportTransition = useEffectEvent(() => {
    if (visible) onShow?.();
    else if (Platform.OS === 'ios') onDismiss?.();
  });

  useEffect(() => {
    if (visible !== wasVisible.current) reportTransition();
    wasVisible.current = visible;
  }, [visible]);

  return visible ? <View testID="modal" {...props} /> : null;
}
