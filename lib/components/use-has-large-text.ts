import { useWindowDimensions } from 'react-native';

const MIN_SCALED_WIDTH = 280;

/** True when the font scale is too large for two columns of text at this window width. */
export function useHasLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SCALED_WIDTH;
}
