import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.3;

/** True when rows should stack and wrap their text instead of truncating it. */
export function useLargeText(): boolean {
  // Android reports the scale as a 32-bit float, so 1.3 arrives as 1.2999999523.
  return useWindowDimensions().fontScale >= Math.fround(LARGE_FONT_SCALE);
}

/** Grows `size`, the extent of something that holds text, with the system's font scale. */
export function useScaledSize(size: number): number {
  return size * Math.max(1, useWindowDimensions().fontScale);
}
