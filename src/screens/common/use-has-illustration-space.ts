import { useWindowDimensions } from 'react-native';

/** False when an illustration would push text out of view: on a short screen, or with large text. */
export function useHasIllustrationSpace(minWindowHeight: number): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale >= minWindowHeight;
}
