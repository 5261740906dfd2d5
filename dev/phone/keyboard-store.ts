import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

/** The heights of the iPhone keyboard with its suggestion bar. */
const KEYBOARD_HEIGHTS = { small: 253, regular: 336 };
const MAX_SMALL_WINDOW_WIDTH = 340;

interface KeyboardState {
  /** False acts as a hardware keyboard, which covers nothing. */
  isEnabled: boolean;
  focusedInput: Element | null;
}

export const keyboardStore = createStore<KeyboardState>(() => ({
  isEnabled: false,
  focusedInput: null,
}));

export function trackFocusedInput(): void {
  const updateFocusedInput = () =>
    keyboardStore.setState({ focusedInput: document.querySelector(':focus:read-write') });
  document.addEventListener('focusin', updateFocusedInput);
  // A press moves the focus first. Closing then would move the pressed button before its click.
  document.addEventListener('focusout', () => {
    if (!document.querySelector(':active')) setTimeout(updateFocusedInput);
  });
  document.addEventListener('pointerup', () => setTimeout(updateFocusedInput));
}

/** Returns 0 while the on-screen keyboard is closed. */
export function useKeyboardHeight(): number {
  const isOpen = useStore(keyboardStore, (state) => state.isEnabled && state.focusedInput !== null);
  const { width } = useWindowDimensions();
  if (!isOpen) return 0;
  return width <= MAX_SMALL_WINDOW_WIDTH ? KEYBOARD_HEIGHTS.small : KEYBOARD_HEIGHTS.regular;
}
