import { useWindowDimensions } from 'react-native';

const MIN_WIDTH = 350;

/** True when a line holds little text: on a small phone, or with large text. */
export function useIsNarrowWindow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_WIDTH;
}
