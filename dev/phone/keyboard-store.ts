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
  document.addEventListener('focusout', () => setTimeout(updateFocusedInput));
  // On a phone, pressing a control leaves the focus in the text input.
  document.addEventListener(
    'mousedown',
    (event) => {
      const isControl = (event.target as Element).closest('[tabindex="0"]:not(:read-write)');
      if (isControl && keyboardStore.getState().isEnabled) event.preventDefault();
    },
    { capture: true },
  );
}

/** Returns 0 while the on-screen keyboard is closed. */
export function useKeyboardHeight(): number {
  const isOpen = useStore(keyboardStore, (state) => state.isEnabled && state.focusedInput !== null);
  const { width } = useWindowDimensions();
  if (!isOpen) return 0;
  return width <= MAX_SMALL_WINDOW_WIDTH ? KEYBOARD_HEIGHTS.small : KEYBOARD_HEIGHTS.regular;
}
