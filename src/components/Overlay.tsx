import { useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import { createOverlayStore, OverlayStoreContext } from './overlay-store';
import { ToastOutlet } from './ToastOutlet';
import { useOverlayPresentation } from './use-overlay-presentation';
import { createThemedStyles } from '../theme/themed-styles';

export interface OverlayControlProps {
  isVisible: boolean;
  /** The user asked to close the overlay; the owner sets `isVisible` to false. */
  onClose: () => void;
  /** The overlay is on screen. Only from then on does hiding it lead to `onDismissed`. */
  onShown?: () => void;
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
  onShown,
  onDismissed,
  onBackdropPress,
  children,
}: OverlayProps): ReactNode {
  const styles = useStyles();
  const [nestedStore] = useState(createOverlayStore);
  const hasNestedOverlay = useStore(nestedStore, (state) => state.presentedId !== null);
  // On iOS, dismissing a modal that presents another dismisses only the inner one.
  const presentation = useOverlayPresentation(isVisible || hasNestedOverlay, {
    onShown,
    onDismissed,
  });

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
        <OverlayStoreContext value={nestedStore}>
          <KeyboardAvoidingView
            behavior="padding"
            onAccessibilityEscape={onClose}
            style={styles.content}
          >
            {children}
          </KeyboardAvoidingView>
          <ToastOutlet />
        </OverlayStoreContext>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  window: { flex: 1, backgroundColor: colors.backdrop },
  content: { flex: 1, pointerEvents: 'box-none' },
}));
