import { useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { createThemedStyles } from '../theme/themed-styles';
import { createOverlayQueue, OverlayQueueContext } from './overlay-queue';
import { ToastOutlet } from './ToastOutlet';
import { useOverlayPresentation } from './use-overlay-presentation';

export interface OverlayControlProps {
  isVisible: boolean;
  /** The user asked to close the overlay; the owner sets `isVisible` to false. */
  onClose: () => void;
  /** The overlay has left the screen, so iOS can present a system picker or share sheet. */
  onDismissed?: () => void;
}

interface OverlayProps extends OverlayControlProps {
  onBackdropPress: () => void;
  children: ReactNode;
}

/** The modal window behind Sheet and Dialog. Its children are mounted only while it is presented. */
export function Overlay({
  isVisible,
  onClose,
  onDismissed,
  onBackdropPress,
  children,
}: OverlayProps) {
  const styles = useStyles();
  const presentation = useOverlayPresentation(isVisible, onDismissed);
  const [nestedQueue] = useState(createOverlayQueue);

  return (
    <Modal
      {...presentation}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      {/* On Android a modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView style={styles.window}>
        <Pressable
          aria-hidden
          accessible={false}
          focusable={false}
          testID="overlay-backdrop"
          onPress={() => onBackdropPress()}
          style={StyleSheet.absoluteFill}
        />
        <OverlayQueueContext value={nestedQueue}>
          <KeyboardAvoidingView
            behavior="padding"
            onAccessibilityEscape={onClose}
            style={styles.content}
          >
            {children}
          </KeyboardAvoidingView>
          <ToastOutlet />
        </OverlayQueueContext>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  window: { flex: 1, backgroundColor: colors.backdrop },
  content: { flex: 1, pointerEvents: 'box-none' },
}));
